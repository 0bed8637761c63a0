import { alertToggleNames } from '@whiskerhood/shared'
import { Router } from 'express'
import type { Parts } from '../parts'
import { readUnsubscribeLink, unsubscribe } from '../services/alerts/unsubscribe'
import { sendPage } from './render'

const PATH = '/unsubscribe/:memberId/:toggle/:signature'

/** Mail scanners open every link, so a GET only asks. A POST unsubscribes, whatever its body. */
export const createUnsubscribePage = ({ db, settings }: Parts): Router =>
  Router()
    .get(PATH, (request, response) => {
      const { toggle } = readUnsubscribeLink(settings, request.params)
      const { en, es } = alertToggleNames[toggle]
      sendPage(response, 'unsubscribe', {
        title: { en: `Turn off “${en}”?`, es: `¿Desactivar «${es}»?` },
      })
    })
    .post(PATH, async (request, response) => {
      const subscription = readUnsubscribeLink(settings, request.params)
      await unsubscribe(db, subscription)
      const { en, es } = alertToggleNames[subscription.toggle]
      sendPage(response, 'notice', {
        title: { en: 'You are unsubscribed', es: 'Te has dado de baja' },
        text: {
          en: `“${en}” is off. To turn it back on, open Settings in the app, then Notifications.`,
          es: `«${es}» está desactivado. Para volver a activarlo, abre Ajustes en la aplicación y entra en Notificaciones.`,
        },
      })
    })
