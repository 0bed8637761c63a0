import { Router } from 'express'
import type { Parts } from '../parts'
import { checkDatabase } from '../services/health'

export const createHealthRoutes = ({ db }: Parts): Router =>
  Router().get('/health', async (_request, response) => {
    await checkDatabase(db)
    response.set('cache-control', 'no-store').json({ status: 'ok' })
  })
