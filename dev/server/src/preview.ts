import { spawn, type ChildProcess } from 'node:child_process'
import { fileURLToPath } from 'node:url'

interface PreviewOptions {
  port: number
  serverUrl: string
  inboxUrl: string
}

/** Runs Metro on the preview project. It reloads the app as its source changes. */
export const startPreview = ({ port, serverUrl, inboxUrl }: PreviewOptions): ChildProcess =>
  spawn(
    process.execPath,
    [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--localhost', '-p', `${port}`],
    {
      cwd: new URL('../../preview', import.meta.url),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: serverUrl,
        EXPO_PUBLIC_INBOX_URL: inboxUrl,
      },
    }
  )
