import { languages, type Language } from '@whiskerhood/shared'
import { getLocales } from 'expo-localization'
import { useTranslation } from 'react-i18next'
import { useSession } from '../store/session'
import { changeSettings } from '../store/settings'
import { enqueue } from './use-outbox'

/** The first of the phone's languages that the app speaks. */
export const phoneLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => languages.filter(each => each === languageCode))[0] ??
  'en'

/** For text that comes as a `Translated`, such as a breed's name. */
export const useLanguage = () => useTranslation().i18n.language as Language

/** Tells the server which language to write mail in. */
export function shareLanguage(language: Language): void {
  if (useSession.getState().member?.status === 'active') void enqueue('language', { language })
}

export function chooseLanguage(language: Language): void {
  changeSettings({ language })
  shareLanguage(language)
}
