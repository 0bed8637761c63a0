import { Router } from 'express'
import { sendPage } from './render'

const title = { en: 'Continue in the app', es: 'Continúa en la aplicación' }

/** Mail programs make no link of `whiskerhood://…`, so mail leads into the app through this page. */
export const createOpenAppPage = (): Router =>
  Router().get('/open/*screen', (request, response) => {
    const appUrl = `whiskerhood://${request.url.slice('/open/'.length)}`
    sendPage(response, 'open-app', { title, appUrl })
  })
