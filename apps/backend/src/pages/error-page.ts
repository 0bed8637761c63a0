import { errors, type ApiError } from '@whiskerhood/shared'
import type { Response } from 'express'
import { sendPage } from './render'

const goneTitle = { en: 'Nothing here', es: 'Aquí no hay nada' }
const failedTitle = { en: 'That did not work', es: 'No ha funcionado' }

export const sendErrorPage = (response: Response, { code }: ApiError): void =>
  sendPage(response, 'notice', {
    title: code === 'not_found' ? goneTitle : failedTitle,
    text: errors[code],
  })
