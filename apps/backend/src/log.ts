import { destination, pino, type DestinationStream, type Logger } from 'pino'
import type { Settings } from './settings'

const ADDRESS = /[^\s<>"']{1,64}@[^\s<>"']+/g

/**
 * Keeps what locates a fault. Other properties are dropped, since pg puts row values in them, and
 * addresses are masked, since mail servers quote them.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(ADDRESS, match => (match.includes('/') ? match : '[address]')),
    cause: error.cause ? describeError(error.cause) : undefined,
  }
}

/** Lines go out together, since a write for each would cost a request a twentieth of its time. */
const standardOutput = () => destination({ sync: false, minLength: 4096, periodicFlush: 250 })

export const createLog = (
  settings: Pick<Settings, 'logLevel'>,
  output: DestinationStream = standardOutput()
): Logger => pino({ level: settings.logLevel, serializers: { err: describeError } }, output)
