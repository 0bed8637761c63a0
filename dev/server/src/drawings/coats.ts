export interface Coat {
  fur: string
  /** A darker tone, for the tail, legs and stripes. */
  shade: string
  eyes: string
  /** The muzzle, chest and paws. */
  bib?: string
  marking?: 'stripes' | 'patches' | 'points'
}

export const coats = {
  ginger: { fur: '#F2A154', shade: '#D67B2C', eyes: '#8DBB5A', bib: '#FFF3E0', marking: 'stripes' },
  tabby: { fur: '#AE9274', shade: '#6F5843', eyes: '#C9C454', bib: '#EFE3D2', marking: 'stripes' },
  grey: { fur: '#8E98A6', shade: '#737E8D', eyes: '#F2B63C' },
  black: { fur: '#383C47', shade: '#262932', eyes: '#F4D04B' },
  white: { fur: '#FDFBF7', shade: '#E6DFD3', eyes: '#7DB8E3' },
  tuxedo: { fur: '#383C47', shade: '#262932', eyes: '#A6CE68', bib: '#FFFFFF' },
  calico: { fur: '#FFFAF1', shade: '#E9DDCB', eyes: '#9CC067', marking: 'patches' },
  tortoiseshell: { fur: '#54423A', shade: '#3B2E29', eyes: '#EBC14A', marking: 'patches' },
  colourpoint: { fur: '#F3E5CF', shade: '#6B5344', eyes: '#6FB4EA', marking: 'points' },
} satisfies Record<string, Coat>
