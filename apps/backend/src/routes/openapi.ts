import {
  API_PREFIX,
  endpoints,
  errorBodySchema,
  fillPath,
  hasJsonBody,
  isPathField,
  type Endpoint,
} from '@whiskerhood/shared'
import { z } from 'zod'
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi'

const json = (schema: z.ZodType) => ({ 'application/json': { schema } })

function inputFields(endpoint: Endpoint, { inPath }: { inPath: boolean }) {
  const fields = Object.entries<z.ZodType>(endpoint.input?.shape ?? {}).filter(
    ([name]) => isPathField(endpoint, name) === inPath
  )
  return fields.length > 0 ? z.object(Object.fromEntries(fields)) : undefined
}

function describeBody(endpoint: Endpoint): ZodOpenApiOperationObject['requestBody'] {
  if (endpoint.fileField) {
    const schema = z.object({ [endpoint.fileField]: z.file() })
    return { required: true, content: { 'multipart/form-data': { schema } } }
  }
  const schema = hasJsonBody(endpoint) && inputFields(endpoint, { inPath: false })
  return schema ? { required: true, content: json(schema) } : undefined
}

const describeOperation = (name: string, endpoint: Endpoint): ZodOpenApiOperationObject => ({
  operationId: name,
  summary: endpoint.summary,
  'x-access': endpoint.access,
  security: endpoint.access === 'guest' ? [{}, { bearer: [] }] : [{ bearer: [] }],
  requestParams: {
    path: inputFields(endpoint, { inPath: true }) ?? z.object(),
    query: (!hasJsonBody(endpoint) && inputFields(endpoint, { inPath: false })) || z.object(),
  },
  requestBody: describeBody(endpoint),
  responses: {
    ...(endpoint.output
      ? { 200: { description: 'The result', content: json(endpoint.output) } }
      : { 204: { description: 'Done' } }),
    default: { description: 'A refusal', content: json(errorBodySchema) },
  },
})

export function describeApi(publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {}
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = fillPath(endpoint, field => `{${field}}`)
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    }
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Whiskerhood', version: '1' },
      servers: [{ url: publicUrl + API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    {
      // Replies gain fields between releases, so generated clients must not refuse unknown ones.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties
      },
    }
  )
}
