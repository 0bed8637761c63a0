import { randomUUID } from 'node:crypto'
import { createDatabase, databaseUrlFor, dropDatabase } from '@whiskerhood/dev-server/database'
import { pino } from 'pino'
import type { TestProject } from 'vitest/node'
import { migrate } from '../../src/db/migrate'

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string
  }
}

/** Migrates one database for the whole run. Each test file works on its own copy. */
export default async function setUp(project: TestProject) {
  const name = `whiskerhood_template_${randomUUID().slice(0, 8)}`
  await createDatabase(name)
  await migrate(databaseUrlFor(name), pino({ level: 'silent' })).catch(async error => {
    await dropDatabase(name)
    throw error
  })
  project.provide('templateDatabase', name)
  return () => dropDatabase(name)
}
