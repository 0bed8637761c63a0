import { spawn, type ChildProcess } from 'node:child_process'
import { fileURLToPath } from 'node:url'

/** Runs Metro on an Expo project. It reloads the app as its source changes. */
const startMetro = (project: string, flags: string[], env: Record<string, string>): ChildProcess =>
  spawn(process.execPath, [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', ...flags], {
    cwd: new URL(`../../../${project}`, import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  })

export const servePreview = (port: number, serverUrl: string, inboxUrl: string) =>
  startMetro('dev/preview', ['--localhost', '--port', `${port}`], {
    EXPO_PUBLIC_API_URL: serverUrl,
    EXPO_PUBLIC_INBOX_URL: inboxUrl,
  })

/** For a development build, which must find Metro on the network where it finds the server. */
export const servePhoneApp = (port: number, serverUrl: string) =>
  startMetro('apps/mobile', ['--dev-client', '--lan', '--port', `${port}`], {
    EXPO_PUBLIC_API_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
  })
