import { ApiError } from '@whiskerhood/shared'
import { createLog } from '../log'
import { openParts } from '../parts'
import { readSettings, SettingsError } from '../settings'
import { commands } from './commands'

const usage = [
  'Usage: npm run admin -- COMMAND',
  ...[...commands].map(
    ([name, { argument, summary }]) => `  ${`${name} ${argument}`.padEnd(28)}${summary}`
  ),
].join('\n')

async function runCommand([name = '', argument, ...extra]: string[]): Promise<string> {
  const command = commands.get(name)
  if (!command || !argument || extra.length > 0) {
    throw new ApiError('invalid_input', { message: usage })
  }
  const settings = readSettings(process.env)
  const parts = await openParts(settings, createLog(settings, process.stderr))
  return command.run(parts, argument).finally(() => parts.db.close())
}

try {
  process.stdout.write(`${await runCommand(process.argv.slice(2))}\n`)
} catch (error) {
  if (!(error instanceof SettingsError || error instanceof ApiError)) throw error
  process.stderr.write(`${error.message}\n`)
  process.exitCode = 1
}
