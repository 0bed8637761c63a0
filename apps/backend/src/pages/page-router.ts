import express, { Router } from 'express'
import { clientOf } from '../middleware/caller'
import { handleErrors, refuseUnknownPath } from '../middleware/error-handler'
import type { Parts } from '../parts'
import { packageFolder } from '../paths'
import { createDeleteAccountPage } from './delete-account-page'
import { sendErrorPage } from './error-page'
import { createLegalPages } from './legal-pages'
import { createListingPages } from './listings/listing-page'
import { createSightingPages } from './listings/sighting-page'
import { createOpenAppPage } from './open-app-page'
import { createUnsubscribePage } from './unsubscribe-page'

/** The web pages. They need no JavaScript and no cookies, and their errors are pages too. */
export const createPageRouter = (parts: Parts): Router =>
  Router()
    .use('/assets', express.static(packageFolder('assets'), { maxAge: '1h' }))
    .use(async (request, _response, next) => {
      await parts.limits.spend(request.method === 'POST' ? 'writes' : 'reads', clientOf(request))
      next()
    })
    .use(createDeleteAccountPage(parts))
    .use(createLegalPages(parts))
    .use(createListingPages(parts))
    .use(createOpenAppPage())
    .use(createSightingPages(parts))
    .use(createUnsubscribePage(parts))
    .use(refuseUnknownPath)
    .use(handleErrors(parts.log, sendErrorPage))
