export const mapColors = {
  light: { land: '#EEEFE6', park: '#D5E8CC', water: '#B9DDF0', road: '#FFFFFF', name: '#4A525E' },
  dark: { land: '#1C222A', park: '#1D2F28', water: '#1B3A52', road: '#333C47', name: '#B6BEC8' },
}

export type MapColors = typeof mapColors.light
