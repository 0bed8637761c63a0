import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { promisify } from 'node:util'
import { ApiError } from '@whiskerhood/shared'
import express, { type Request, type Response } from 'express'
import multer from 'multer'

const MAX_JSON_BYTES = 256 * 1024
const MAX_FILE_BYTES = 20 * 1024 * 1024

const parseJson = promisify<Request, Response>(
  express.json({ limit: MAX_JSON_BYTES, type: () => true })
)

export async function readJsonBody(request: Request, response: Response): Promise<object> {
  await parseJson(request, response)
  const body = (request.body ?? {}) as object
  if (Array.isArray(body)) throw new ApiError('invalid_input', { message: 'Send a JSON object.' })
  return body
}

const parseForm = promisify<Request, Response>(express.urlencoded({ limit: MAX_JSON_BYTES }))

/** The fields of a web form that has no file. */
export async function readFormBody(request: Request, response: Response): Promise<object> {
  await parseForm(request, response)
  return (request.body ?? {}) as object
}

const multipart = multer({
  dest: tmpdir(),
  limits: {
    fileSize: MAX_FILE_BYTES,
    files: 1,
    fields: 20,
    fieldSize: MAX_JSON_BYTES / 4,
    fieldNestingDepth: 0,
  },
})

function toRefusal(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('photo_too_large')
  }
  const isDiskFault = error instanceof Error && 'path' in error
  return isDiskFault
    ? error
    : new ApiError('invalid_input', { message: 'Send one file as multipart form data.' })
}

/** Receives a multipart body on disk, and lends its file, if any, for the length of `work`. */
export async function withUploadedFile<Result>(
  request: Request,
  response: Response,
  field: string,
  work: (path: string | undefined) => Promise<Result>
): Promise<Result> {
  await promisify(multipart.single(field))(request, response).catch((error: unknown) => {
    throw toRefusal(error)
  })
  try {
    return await work(request.file?.path)
  } finally {
    if (request.file) await rm(request.file.path, { force: true })
  }
}
