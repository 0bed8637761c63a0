import { createHmac } from 'node:crypto'
import type { Settings } from '../settings'

/** A hash that nobody can make, or reverse by guessing, without the server's secret key. */
export const keyedHash = ({ secretKey }: Settings, ...values: string[]): Buffer =>
  createHmac('sha256', secretKey).update(JSON.stringify(values)).digest()
