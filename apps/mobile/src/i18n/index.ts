import 'intl-pluralrules'
import { ApiError, errors, type ErrorCode, type Language } from '@whiskerhood/shared'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import * as en from './en'
import * as es from './es'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } satisfies typeof en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
})

export const currentLanguage = () => i18n.language as Language

export const describeCode = (code: ErrorCode) => errors[code][currentLanguage()]

/** What to tell a person about a failure, in their language. */
export const describeError = (error: unknown) =>
  describeCode(error instanceof ApiError ? error.code : 'internal')
