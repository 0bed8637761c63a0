import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { hasErrorCode } from './errors'
import {
  codeField,
  emailField,
  idField,
  instantField,
  languageField,
  lineField,
  optionalText,
  textField,
} from './fields'
import { memberStatusField, memberSummarySchema } from './members'

export const CODE_LIFETIME_MINUTES = 10
export const CODE_RESEND_SECONDS = 30
export const MAX_NAME_LENGTH = 30
export const MAX_BIO_LENGTH = 300

/** For the `catch` of asking for a code: one that was sent a moment ago is as good as a new one. */
export function allowRecentCode(error: unknown): void {
  if (!hasErrorCode(error, 'code_just_sent')) throw error
}

export const meSchema = memberSummarySchema
  .extend({
    bio: z.string().nullable(),
    email: z.string(),
    role: z.enum(['member', 'moderator']),
    status: memberStatusField,
    language: languageField,
    createdAt: instantField,
  })
  .meta({ id: 'Me' })

export type Me = z.infer<typeof meSchema>

export const sessionSchema = z
  .object({ token: z.string(), member: meSchema })
  .meta({ id: 'Session' })

export type Session = z.infer<typeof sessionSchema>

export const profileInput = z.object({
  displayName: lineField({ min: 2, max: MAX_NAME_LENGTH }),
  city: optionalText(lineField({ max: 80 })),
})

export const fullProfileInput = profileInput.extend({
  bio: optionalText(textField({ max: MAX_BIO_LENGTH })),
})

export const accountEndpoints = {
  requestCode: {
    summary: 'Mail a six-digit sign-in code. A new address gets the same reply as a known one',
    method: 'POST',
    path: '/auth/code',
    access: 'guest',
    allowSuspended: true,
    input: z.object({ email: emailField, language: languageField.optional() }),
  },
  verifyCode: {
    summary: 'Sign in with a mailed code. A new address also needs a profile',
    method: 'POST',
    path: '/auth/verify',
    access: 'guest',
    allowSuspended: true,
    input: z.object({ email: emailField, code: codeField, profile: profileInput.optional() }),
    output: sessionSchema,
  },
  signOut: {
    summary: 'Revoke the token of this request',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    allowSuspended: true,
  },
  getMe: {
    summary: 'Read your account',
    method: 'GET',
    path: '/me',
    access: 'member',
    output: meSchema,
  },
  updateMe: {
    summary: 'Change the given fields of your account',
    method: 'PATCH',
    path: '/me',
    access: 'member',
    input: fullProfileInput
      .extend({ avatarId: idField.nullable(), language: languageField })
      .partial(),
    output: meSchema,
  },
} satisfies EndpointGroup
