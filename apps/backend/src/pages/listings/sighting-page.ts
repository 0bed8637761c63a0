import { allowRecentCode, parseInput } from '@whiskerhood/shared'
import { Router, type Request, type Response } from 'express'
import { readFormBody, withUploadedFile } from '../../middleware/body'
import { clientOf } from '../../middleware/caller'
import type { Parts } from '../../parts'
import { getOpenAppeal } from '../../services/sightings/appeals'
import {
  confirmedReport,
  confirmVisitorReport,
  keepVisitorPhoto,
  mailVisitorCode,
  visitorReport,
} from '../../services/sightings/visitors'
import { keepFormIfRefused } from '../forms'
import { pageLanguageOf, sendPage } from '../render'
import { listingIdOf } from './listing-id'
import { blankSightingForm } from './sighting-form'

const PATH = '/listings/:id/sighting'

const detailsStep = {
  template: 'listings/sighting-form',
  fieldOf: {
    address_refused: 'email',
    photo_heic: 'photo',
    photo_too_large: 'photo',
    photo_too_many_pixels: 'photo',
    photo_unreadable: 'photo',
  },
}

const codeStep = {
  template: 'listings/sighting-code',
  fieldOf: { code_wrong: 'code', code_expired: 'code' },
}

/** The form for someone without an account. All that they typed travels in each step's fields. */
export function createSightingPages(parts: Parts): Router {
  async function formFor(request: Request) {
    const id = listingIdOf(request)
    return blankSightingForm(id, (await getOpenAppeal(parts.db, undefined, id)).kind)
  }

  /** Fills `values` even when the photo is refused, so that the rest of the form is kept. */
  async function receiveDetails(request: Request, response: Response, values: object) {
    let photoId
    try {
      photoId = await withUploadedFile(request, response, 'photo', async path =>
        path ? keepVisitorPhoto(parts, clientOf(request), path) : undefined
      )
    } finally {
      Object.assign(values, request.body, photoId && { photoId })
    }
  }

  function mailCodeFor(request: Request, values: object) {
    const language = pageLanguageOf(request)
    const { email } = parseInput(visitorReport, values, language)
    return mailVisitorCode(parts, { email, language, client: clientOf(request) })
  }

  return Router()
    .post(PATH, async (request, response) => {
      const [data, values] = [await formFor(request), {}]
      await keepFormIfRefused(response, { ...detailsStep, data, values }, async () => {
        await receiveDetails(request, response, values)
        await mailCodeFor(request, values).catch(allowRecentCode)
        sendPage(response, codeStep.template, { ...data, form: { values } })
      })
    })
    .post(`${PATH}/change`, async (request, response) => {
      const [data, values] = [await formFor(request), await readFormBody(request, response)]
      sendPage(response, detailsStep.template, { ...data, form: { values } })
    })
    .post(`${PATH}/code`, async (request, response) => {
      const [data, values] = [await formFor(request), await readFormBody(request, response)]
      await keepFormIfRefused(response, { ...codeStep, data, values }, async () => {
        await mailCodeFor(request, values)
        const form = { values: { ...values, code: '' } }
        sendPage(response, codeStep.template, { ...data, form, isResent: true })
      })
    })
    .post(`${PATH}/confirm`, async (request, response) => {
      const [data, values] = [await formFor(request), await readFormBody(request, response)]
      await keepFormIfRefused(response, { ...codeStep, data, values }, async () => {
        const language = pageLanguageOf(request)
        const from = { listingId: listingIdOf(request), client: clientOf(request) }
        await confirmVisitorReport(parts, from, parseInput(confirmedReport, values, language))
        response.redirect(303, `${data.listingPath}/sighting/sent?lang=${language}`)
      })
    })
    .get(`${PATH}{/:step}`, async (request, response) => {
      const isSent = request.params.step === 'sent'
      const template = isSent ? 'listings/sighting-sent' : detailsStep.template
      sendPage(response, template, await formFor(request))
    })
}
