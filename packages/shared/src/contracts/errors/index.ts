import { z } from 'zod'
import { accountErrors } from './accounts'
import { catErrors } from './cats'
import { competitionErrors } from './competitions'
import { decisionErrors } from './decisions'
import { generalErrors } from './general'
import { listingErrors } from './listings'
import { messageErrors } from './messages'
import { moderationErrors } from './moderation'
import { photoErrors } from './photos'
import { sightingErrors } from './sightings'
import { eventErrors } from './volunteer-events'

/** Every error code, with its HTTP status and what a person is told in each language. */
export const errors = {
  ...accountErrors,
  ...catErrors,
  ...competitionErrors,
  ...decisionErrors,
  ...eventErrors,
  ...generalErrors,
  ...listingErrors,
  ...messageErrors,
  ...moderationErrors,
  ...photoErrors,
  ...sightingErrors,
}

export type ErrorCode = keyof typeof errors

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(errors, code)

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' })

export type ErrorBody = z.infer<typeof errorBodySchema>

interface ErrorDetails {
  message?: string
  fields?: Record<string, string>
  retryAfterSeconds?: number
  cause?: unknown
}

/** A refusal: thrown by a service, sent as `{code, message}` and thrown again by the client. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly status: number
  readonly fields?: Record<string, string>
  readonly retryAfterSeconds?: number

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(details.message ?? errors[code].en, { cause: details.cause })
    this.code = code
    this.status = errors[code].status
    this.fields = details.fields
    this.retryAfterSeconds = details.retryAfterSeconds
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.status === 429 || this.status >= 500
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) }
  }
}

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof ApiError && codes.includes(error.code)
