import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { serverEntries } from '@whiskerhood/dev-server/server-process'
import { localEnvironment } from '@whiskerhood/dev-server/stack'
import { endpoints } from '@whiskerhood/shared'
import { expect, it } from 'vitest'
import { commands } from '../src/cli/commands'
import { closePool, createPool } from '../src/db/pool'
import { readSettings } from '../src/settings'
import { startTestServer } from './support/server'

const fingerprint = Array(32).fill('FB').join(':')
const server = await startTestServer({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: fingerprint.toLowerCase(),
})
const read = async (path: string) => (await fetch(server.url + path)).json()

it('names every missing or wrong setting in one message', () => {
  const given = { PUBLIC_URL: 'example.com', SECRET_KEY: 'short', PORT: 'eighty', MAIL_FROM: ' ' }
  expect(() => readSettings(given)).toThrow(
    [
      'Whiskerhood cannot start:',
      '  DATABASE_URL is missing',
      '  PORT must be a port number',
      '  PUBLIC_URL must start with https:// or http://',
      '  SMTP_URL is missing',
      '  MAIL_FROM is missing',
      '  CONTACT_EMAIL is missing',
      '  MEDIA_DIR is missing',
      '  SECRET_KEY must have 32 characters or more',
    ].join('\n')
  )
})

it.each([
  ['PORT', String(server.parts.settings.port), 'cannot listen on HOST and PORT'],
  ['MEDIA_DIR', import.meta.filename, 'cannot write to MEDIA_DIR'],
  ['DATABASE_URL', 'postgres://cats:pass#word@localhost/cats', 'DATABASE_URL must be a URL'],
])('ends with a plain message when its %s cannot be used', async (name, value, message) => {
  const { databaseUrl, mediaDir } = server.parts.settings
  const env = {
    ...process.env,
    ...localEnvironment(0, server.inbox),
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    [name]: value,
  }
  await expect(
    promisify(execFile)(process.execPath, serverEntries.built, { env })
  ).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(message) })
})

it('answers /health with security headers and a request id that the log repeats', async () => {
  const { status, headers } = await fetch(`${server.url}/health?home=51.45`)
  expect(status).toBe(200)
  expect(headers.get('x-content-type-options')).toBe('nosniff')
  await expect
    .poll(() => server.logLines.find(line => line.includes(headers.get('x-request-id'))))
    .toContain('"route":"/health","status":200')
  expect(server.logLines.join()).not.toContain('home=')
})

it('describes every endpoint in OpenAPI', async () => {
  const { paths } = await read('/api/v1/openapi.json')
  const operations = Object.values(paths).flatMap(Object.values)
  expect(operations.map(each => each.operationId).sort()).toEqual(Object.keys(endpoints).sort())
  expect(paths['/posts/{postId}/comments'].post).toMatchObject({
    parameters: [{ in: 'path', name: 'postId' }],
    requestBody: { content: { 'application/json': { schema: { required: ['id', 'text'] } } } },
  })
})

it('publishes the association files, and accepts passkeys from the apps that they name', async () => {
  expect(await read('/.well-known/apple-app-site-association')).toMatchObject({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.app.whiskerhood'],
          components: expect.arrayContaining([{ '/': '/listings/*' }]),
        },
      ],
    },
    webcredentials: { apps: ['ABCDE12345.app.whiskerhood'] },
  })
  expect(await read('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.whiskerhood', sha256_cert_fingerprints: [fingerprint] } },
  ])
  expect(server.parts.settings.passkeyOrigins).toEqual([
    server.url,
    `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`,
  ])
})

it('makes a moderator of a member who is already signed in', async () => {
  const { api, email } = await server.member()
  const grant = commands.get('grant-moderator')
  await grant.run(server.parts, email.toUpperCase())
  expect((await api.getMe()).role).toBe('moderator')
  await expect(grant.run(server.parts, 'nobody@example.com')).rejects.toThrow(
    'Nobody has signed up'
  )
})

it('answers the queries that wait for a connection before it closes a pool', async () => {
  const pool = createPool(server.parts.settings, server.parts.log, { max: 1 })
  const queries = Promise.all([1, 2, 3].map(() => pool.query('SELECT')))
  await closePool(pool)
  expect(await queries).toHaveLength(3)
})
