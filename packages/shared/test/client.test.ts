import { expect, it } from 'vitest'
import { createClient } from '../src'

const answering = (status: number, text: string) =>
  createClient(async () => ({ status, text, retryAfter: null }))

it.each([
  ['a Wi-Fi sign-in page', 200, '<html>Welcome</html>', true],
  ["a proxy's 404 page", 404, 'Not found', true],
  ["a proxy's 401", 401, '{"error":"login"}', true],
  ['a refusal that a newer server added', 409, '{"code":"new_rule","message":"No."}', false],
  ['a fault that a newer server added', 503, '{"code":"new_fault","message":"No."}', true],
])('tells whether to try again after %s', async (_, status, text, isTemporary) => {
  await expect(answering(status, text).getMe()).rejects.toMatchObject({ isTemporary })
})
