import { ApiError, errors, type ErrorCode } from '@whiskerhood/shared'
import type { Response } from 'express'
import { pageLanguageOf, sendPage, type PageData } from './render'

/** What the `field` and `form-error` templates draw a form from, as `it.form`. */
interface FormState {
  values: object
  /** By field, with any that belongs to no field under `form`. */
  problems: Record<string, string>
}

interface FormPage {
  template: string
  data: PageData
  /** What was typed. */
  values: object
  /** The field that each refusal is about. Any other shows above the form. */
  fieldOf?: Partial<Record<ErrorCode, string>>
}

/**
 * Runs `submit`, which checks a posted form with `parseInput` and answers. If it is refused, the
 * form is shown again with what was typed and why.
 */
export async function keepFormIfRefused(
  response: Response,
  { template, data, values, fieldOf }: FormPage,
  submit: () => Promise<void>
): Promise<void> {
  try {
    await submit()
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const reason = errors[error.code][pageLanguageOf(response.req)]
    const form: FormState = {
      values,
      problems: error.fields ?? { [fieldOf?.[error.code] ?? 'form']: reason },
    }
    sendPage(response.status(error.status), template, { ...data, form })
  }
}
