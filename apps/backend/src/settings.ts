import { resolve } from 'node:path'
import { z } from 'zod'

const listOf = (item: z.ZodString) =>
  z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([])

const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
    .refine(
      // PostgreSQL, unlike the web, allows a user without a host.
      url => URL.canParse(url.replace('@/', '@localhost/')),
      'must be a URL, with any / ? or # in its password percent-encoded'
    ),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://', abort: true })
    .refine(url => new URL(url).pathname === '/', 'must have no path'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  CONTACT_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }),
  MEDIA_DIR: z.string(),
  SECRET_KEY: z.string().min(32, 'must have 32 characters or more'),
  TRUST_PROXY: z.coerce.number('must be the number of proxies in front').int().min(0).default(0),
  LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
  APP_ID: z.string().default('app.whiskerhood'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'must be SHA-256 fingerprints, as in 14:6D:…')
  ),
})

export class SettingsError extends Error {}

/** Android names an app by the certificate that signed it, where a browser names a site. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`

/** Throws one `SettingsError` that names every missing or wrong variable. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  )
  const { data, error } = environmentSchema.safeParse(given)
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return `  ${name} ${given[name] ? message : 'is missing'}`
    })
    throw new SettingsError(['Whiskerhood cannot start:', ...problems].join('\n'))
  }
  const publicUrl = new URL(data.PUBLIC_URL).origin
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    publicUrl,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    contactEmail: data.CONTACT_EMAIL,
    mediaDir: resolve(data.MEDIA_DIR),
    secretKey: data.SECRET_KEY,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    appId: data.APP_ID,
    appleTeamId: data.APPLE_TEAM_ID,
    androidFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    passkeyOrigins: [publicUrl, ...data.ANDROID_CERT_FINGERPRINTS.map(androidOrigin)],
  }
}

export type Settings = ReturnType<typeof readSettings>
