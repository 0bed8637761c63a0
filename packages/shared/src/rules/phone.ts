/** Spaces, dashes, dots, slashes, brackets, and the direction marks that Contacts puts around a number. */
const DECORATION = /[\s\p{Cf}\p{Pd}\u2212./()]/gu

/** As in "+44 (0)117…": a zero that is dialled only without the country code. */
const TRUNK_ZERO = /(\+[\s\d-]{1,5})\(0\)/

/** A phone number as it is dialled, however it was typed or pasted. */
export const cleanPhone = (text: string) =>
  text.normalize('NFKC').replace(TRUNK_ZERO, '$1').replace(DECORATION, '').replace(/^tel:/i, '')

export const isPhoneNumber = (cleaned: string) => /^\+?\d{7,15}$/.test(cleaned)
