import { z } from 'zod'
import type { Translated } from '../rules/languages'
import type { EndpointGroup } from './endpoint'

/** Each is a web page, at its own name. */
export const legalPages = ['rules', 'privacy'] as const

export type LegalPage = (typeof legalPages)[number]

export const legalPageTitles: Record<LegalPage, Translated> = {
  rules: { en: 'Community rules', es: 'Normas de la comunidad' },
  privacy: { en: 'Privacy notice', es: 'Aviso de privacidad' },
}

export const operatorEndpoints = {
  getOperator: {
    summary: 'Read how to reach whoever runs this server',
    method: 'GET',
    path: '/operator',
    access: 'guest',
    output: z.object({ contactEmail: z.string() }),
  },
} satisfies EndpointGroup
