import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

/** The longest emoji takes 35 bytes. Only piles of combining marks average more. */
const MAX_BYTES_PER_CHARACTER = 36

const encoder = new TextEncoder()

/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu

/** Spaces, and the joiners, direction marks and fillers that draw nothing. */
const BLANK = /^[\s\p{Cf}\u2800\u3164]*$/u

/** Text as it is stored: trimmed, with plain line breaks, and empty if nothing of it shows. */
export function cleanText(text: string): string {
  const cleaned = text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').trim()
  return BLANK.test(cleaned) ? '' : cleaned
}

/** Counts what a person sees as one character, after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(cleanText(text))
}

export function countBytes(text: string): number {
  return encoder.encode(text).length
}

export function fitsLength(text: string, maxCharacters: number): boolean {
  return (
    text.length <= maxCharacters ||
    (countBytes(text) <= maxCharacters * MAX_BYTES_PER_CHARACTER &&
      countCharacters(text) <= maxCharacters)
  )
}

/** The first character of each of a name's first two words. */
export function initialsOf(name: string): string {
  const words = name.split(' ', 2)
  return words.map(word => [...splitGraphemes(word)][0]?.toUpperCase()).join('')
}

/** Text for comparing, without its case, accents or extra spaces. */
export const foldText = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim()
