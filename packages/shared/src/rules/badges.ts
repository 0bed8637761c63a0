import type { Translated } from './languages'

export const badgeCodes = [
  'firstPost',
  'communityVoice',
  'rescuer',
  'volunteer',
  'dedicatedVolunteer',
  'contender',
] as const

export type BadgeCode = (typeof badgeCodes)[number]

export const badgeNames: Record<BadgeCode, Translated> = {
  firstPost: { en: 'First Post', es: 'Primera publicación' },
  communityVoice: { en: 'Community Voice', es: 'Voz de la comunidad' },
  rescuer: { en: 'Rescuer', es: 'Rescatista' },
  volunteer: { en: 'Volunteer', es: 'Voluntariado' },
  dedicatedVolunteer: { en: 'Dedicated Volunteer', es: 'Voluntariado constante' },
  contender: { en: 'Contender', es: 'Concursante' },
}
