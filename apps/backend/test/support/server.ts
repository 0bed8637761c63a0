import { startSandbox } from '@whiskerhood/dev-server/sandbox'
import { afterAll, inject } from 'vitest'

/** Starts a server for the calling test file, and stops it after the file's last test. */
export async function startTestServer(environment?: Record<string, string>) {
  const sandbox = await startSandbox({ template: inject('templateDatabase'), environment })
  afterAll(() => sandbox.stop())
  return sandbox
}
