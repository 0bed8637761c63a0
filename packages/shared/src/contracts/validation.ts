import type { z } from 'zod'
import type { Language, Translated } from '../rules/languages'
import { ApiError } from './errors'

/** Options for a zod `refine` that tell a person, in each language, how to put the value right. */
export const explain = (explanation: Translated, path?: string[]) => ({
  params: { explanation },
  path,
})

export const requiredExplanation: Translated = { en: 'Fill this in.', es: 'Rellena este campo.' }

function explanationOf(issue: z.core.$ZodRawIssue): Translated {
  if (issue.code === 'custom' && issue.params) return issue.params.explanation as Translated
  if (issue.code === 'invalid_value' && issue.input === undefined) {
    return { en: 'Choose one.', es: 'Elige una opción.' }
  }
  if (issue.input === undefined) return requiredExplanation
  if (issue.code === 'too_big') {
    return { en: `The most allowed is ${issue.maximum}.`, es: `El máximo es ${issue.maximum}.` }
  }
  if (issue.code === 'too_small') {
    return { en: `The least allowed is ${issue.minimum}.`, es: `El mínimo es ${issue.minimum}.` }
  }
  return { en: 'This value is not valid.', es: 'Este valor no es válido.' }
}

/** zod parse options that word every issue in one language. */
export const issuesIn = (language: Language) => ({
  error: (issue: z.core.$ZodRawIssue) => explanationOf(issue)[language],
})

/** The parsed input, or an `invalid_input` error that names each wrong field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language = 'en'
): z.output<Schema> {
  const result = schema.safeParse(input, issuesIn(language))
  if (result.success) return result.data
  const problems = result.error.issues
    .slice(0, 20)
    .map(issue => [issue.path.join('.') || 'input', issue.message] as const)
  throw new ApiError('invalid_input', {
    message: problems.map(([field, message]) => `${field}: ${message}`).join(' '),
    fields: Object.fromEntries(problems),
  })
}
