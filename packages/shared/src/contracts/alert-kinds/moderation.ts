import { z } from 'zod'
import type { Translated } from '../../rules/languages'
import { reportTargetNames, reportTargetTypeField } from '../reports'
import { defineAlertKind } from './kind'

const itemDetails = z.object({
  targetType: reportTargetTypeField,
  text: z.string(),
  link: z.string(),
})

/** Tells an author what has become of something that they wrote. */
function aboutItem(titles: Translated<(item: string) => string>) {
  const wordingIn =
    (language: keyof Translated) =>
    ({ targetType, text }: z.infer<typeof itemDetails>) => ({
      title: titles[language](reportTargetNames[targetType][language].toLowerCase()),
      body: text,
    })
  return defineAlertKind({
    details: itemDetails,
    link: ({ link }) => link,
    wording: { en: wordingIn('en'), es: wordingIn('es') },
  })
}

const aboutAccount = (titles: Translated) =>
  defineAlertKind({
    details: z.object({}),
    link: () => '/suspension',
    wording: { en: () => ({ title: titles.en }), es: () => ({ title: titles.es }) },
  })

export const moderationAlertKinds = {
  hiddenByReports: aboutItem({
    en: item => `Your ${item} was reported, and hidden for a moderator to review`,
    es: item => `Hemos ocultado tu ${item} para revisar varias denuncias`,
  }),
  hiddenByModerator: aboutItem({
    en: item => `A moderator hid your ${item} for breaking the community rules`,
    es: item => `Moderación ha ocultado tu ${item} por incumplir las normas`,
  }),
  restored: aboutItem({
    en: item => `A moderator restored your ${item}`,
    es: item => `Moderación ha restaurado tu ${item}`,
  }),
  suspended: aboutAccount({
    en: 'A moderator suspended your account',
    es: 'Moderación ha suspendido tu cuenta',
  }),
  reinstated: aboutAccount({
    en: 'Your account is active again',
    es: 'Tu cuenta vuelve a estar activa',
  }),
}
