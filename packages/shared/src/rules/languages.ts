export const languages = ['en', 'es'] as const

export type Language = (typeof languages)[number]

/** The same thing in every language that Whiskerhood speaks. */
export type Translated<T = string> = Record<Language, T>
