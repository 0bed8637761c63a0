import {
  ApiError,
  endpoints,
  hasJsonBody,
  parseInput,
  type Endpoint,
  type EndpointName,
} from '@whiskerhood/shared'
import { Router, type RequestHandler } from 'express'
import { JsonPage } from '../db/json-page'
import { readJsonBody, withUploadedFile } from '../middleware/body'
import { clientOf, viewerOf } from '../middleware/caller'
import type { Parts } from '../parts'
import { authorize } from '../services/accounts/access'
import { createAllHandlers } from './all-handlers'
import { describeApi } from './openapi'

type AnyHandler = (call: object) => Promise<unknown>

/** The steps of every call, cheapest refusal first: who, may they, how often, what, and then do. */
const serve =
  ({ db, limits }: Parts, endpoint: Endpoint, handler: AnyHandler): RequestHandler =>
  async (request, response) => {
    const viewer = await viewerOf(db, request)
    authorize(viewer, endpoint)

    const { method, fileField } = endpoint
    const limit = fileField ? 'uploads' : method === 'GET' ? 'reads' : 'writes'
    await limits.spend(limit, viewer?.id ?? clientOf(request))

    const fields = hasJsonBody(endpoint) ? await readJsonBody(request, response) : request.query
    const input = endpoint.input && parseInput(endpoint.input, { ...fields, ...request.params })

    const output = await (fileField
      ? withUploadedFile(request, response, fileField, file => {
          if (!file) throw new ApiError('invalid_input', { message: `${fileField}: Add a file.` })
          return handler({ viewer, input, request, file })
        })
      : handler({ viewer, input, request }))

    response.setHeader('cache-control', 'no-store')
    if (output instanceof JsonPage) response.type('json').send(output.text)
    else if (endpoint.output) response.json(output)
    else response.status(204).end()
  }

const countPathFields = ({ path }: Endpoint) => path.split(':').length

/** Serves every endpoint of the contract, and the contract itself. */
export function createApiRouter(parts: Parts): Router {
  const router = Router()
  const handlers = createAllHandlers(parts)

  // A fixed path such as /members/search must be tried before /members/:id.
  const declared = Object.entries<Endpoint>(endpoints).sort(
    ([, a], [, b]) => countPathFields(a) - countPathFields(b)
  )
  for (const [name, endpoint] of declared) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>
    const handler = handlers[name as EndpointName] as AnyHandler
    router[method](endpoint.path, serve(parts, endpoint, handler))
  }

  const document = describeApi(parts.settings.publicUrl)
  return router.get('/openapi.json', (_request, response) => response.json(document))
}
