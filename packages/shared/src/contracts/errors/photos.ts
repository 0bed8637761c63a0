export const photoErrors = {
  photo_too_large: {
    status: 413,
    en: 'That photo is over 20 MB. Choose a smaller one.',
    es: 'La foto pesa más de 20 MB. Elige una más pequeña.',
  },
  photo_too_many_pixels: {
    status: 413,
    en: 'That photo is over 64 megapixels. Choose a smaller one.',
    es: 'La foto tiene más de 64 megapíxeles. Elige una más pequeña.',
  },
  photo_heic: {
    status: 415,
    en: 'HEIC photos are not supported. Save it as a JPEG first.',
    es: 'No se admiten fotos HEIC. Guárdala antes como JPEG.',
  },
  photo_unreadable: {
    status: 415,
    en: 'That file is not a picture we can read. Use a JPEG, PNG, WebP, AVIF or GIF.',
    es: 'No podemos leer ese archivo como imagen. Usa JPEG, PNG, WebP, AVIF o GIF.',
  },
  photo_missing: {
    status: 422,
    en: 'One of the photos cannot be used here. Add it again.',
    es: 'Una de las fotos no se puede usar aquí. Añádela de nuevo.',
  },
}
