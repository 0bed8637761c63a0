import {
  CODE_LIFETIME_MINUTES,
  DELETED_MESSAGE_DAYS,
  legalPages,
  legalPageTitles,
} from '@whiskerhood/shared'
import { Router } from 'express'
import type { Parts } from '../parts'
import { ALERT_LIFETIME_DAYS } from '../services/alerts/activity'
import { pageLanguageOf, sendPage } from './render'

/** The periods that the privacy notice names are the ones that the code keeps to. */
const periods = {
  codeMinutes: CODE_LIFETIME_MINUTES,
  alertDays: ALERT_LIFETIME_DAYS,
  deletedMessageDays: DELETED_MESSAGE_DAYS,
}

export function createLegalPages({ settings }: Parts): Router {
  const router = Router()
  for (const name of legalPages) {
    router.get(`/${name}`, (request, response) =>
      sendPage(response, `legal/${name}-${pageLanguageOf(request)}`, {
        ...periods,
        title: legalPageTitles[name],
        contactEmail: settings.contactEmail,
        isIndexed: true,
      })
    )
  }
  return router
}
