declare global {
  /** Set by a browser test, since one export of the preview serves many servers. */
  var whiskerhoodServerUrl: string | undefined
}

export const serverUrl = globalThis.whiskerhoodServerUrl ?? process.env.EXPO_PUBLIC_API_URL ?? ''

export const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL ?? ''
