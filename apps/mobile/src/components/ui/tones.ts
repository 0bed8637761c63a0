/** A soft ground, and the text colour that reads on it. */
export const tones = {
  neutral: { ground: 'bg-tint', color: 'ink' },
  accent: { ground: 'bg-primary/15', color: 'link' },
  highlight: { ground: 'bg-highlight', color: 'on-highlight' },
  success: { ground: 'bg-success/10', color: 'success' },
  warning: { ground: 'bg-warning/10', color: 'warning' },
  danger: { ground: 'bg-danger/10', color: 'danger' },
  info: { ground: 'bg-info/10', color: 'info' },
} as const

export type Tone = keyof typeof tones
