import { createServer, type Server } from 'node:http'
import cors from 'cors'
import { Eta } from 'eta'
import express from 'express'
import { demoAccounts } from './demo/accounts'
import type { Inbox } from './inbox'

const templates = new Eta({ views: import.meta.dirname })

/** The inbox as a web page, and what the panel beside the preview shows. */
export const createInboxSite = ({ mails }: Inbox, previewOrigin: string): Server =>
  createServer(
    express()
      .use(cors({ origin: previewOrigin }))
      .get('/', (_request, response) => response.send(templates.render('inbox-page', { mails })))
      .get('/panel.json', (_request, response) =>
        response.json({ accounts: Object.values(demoAccounts), mails: mails.slice(0, 20) })
      )
  )
