import {
  allowRecentCode,
  codeField,
  deletionWording,
  emailField,
  endpoints,
  parseInput,
} from '@whiskerhood/shared'
import { Router, type Response } from 'express'
import { z } from 'zod'
import { readFormBody } from '../middleware/body'
import { clientOf } from '../middleware/caller'
import type { Parts } from '../parts'
import { mailCode } from '../services/accounts/codes'
import { deleteAccountWithCode } from '../services/accounts/deletion'
import { keepFormIfRefused } from './forms'
import { pageLanguageOf, sendPage } from './render'

const PATH = '/delete-account'

const data = {
  title: { en: 'Delete your account', es: 'Elimina tu cuenta' },
  wording: deletionWording,
}

const deleted = {
  title: { en: 'Your account is deleted', es: 'Tu cuenta se ha eliminado' },
  text: {
    en: 'Thank you for being part of Whiskerhood. You can join again with the same address.',
    es: 'Gracias por haber formado parte de Whiskerhood. Puedes volver con la misma dirección.',
  },
}

const addressForm = z.object({ email: emailField })
const codeForm = endpoints.deleteMe.input.extend({ email: emailField, code: codeField })

function sendCode(parts: Parts, response: Response, values: object): Promise<void> {
  const language = pageLanguageOf(response.req)
  const form = { template: 'delete-account', data, values, fieldOf: { address_refused: 'email' } }
  return keepFormIfRefused(response, form, async () => {
    const { email } = parseInput(addressForm, values, language)
    const client = clientOf(response.req)
    await mailCode(parts, { purpose: 'deleteAccount', email, language, client }).catch(
      allowRecentCode
    )
    sendPage(response, 'delete-account-code', { ...data, form: { values: { email } } })
  })
}

function confirmDeletion(parts: Parts, response: Response, values: object): Promise<void> {
  const fieldOf = { code_wrong: 'code', code_expired: 'code' }
  const form = { template: 'delete-account-code', data, values, fieldOf }
  return keepFormIfRefused(response, form, async () => {
    const input = parseInput(codeForm, values, pageLanguageOf(response.req))
    await deleteAccountWithCode(parts, input, clientOf(response.req))
    sendPage(response, 'notice', deleted)
  })
}

export const createDeleteAccountPage = (parts: Parts): Router =>
  Router()
    .get(PATH, (_request, response) =>
      sendPage(response, 'delete-account', { ...data, isIndexed: true })
    )
    .post(PATH, async (request, response) => {
      const values = await readFormBody(request, response)
      await ('code' in values ? confirmDeletion : sendCode)(parts, response, values)
    })
