import { sendRequest } from '@whiskerhood/mobile/src/lib/http'
import { createClient, hasErrorCode } from '@whiskerhood/shared'
import { useEffect, useState } from 'react'
import { inboxUrl, serverUrl } from '../addresses'
import { sendSessionToApp } from './panel-bridge'

const POLL_MS = 1500

interface PanelData {
  accounts: { email: string; displayName: string; isModerator: boolean }[]
  mails: { to: string; subject: string; receivedAt: string }[]
}

const api = createClient(request => sendRequest(serverUrl, request))

const fetchPanelData = async () =>
  (await (await fetch(`${inboxUrl}/panel.json`)).json()) as PanelData

/** The demo accounts and the latest mail, or nothing while the dev server does not answer. */
export function usePanelData(): PanelData | undefined {
  const [data, setData] = useState<PanelData>()
  useEffect(() => {
    const poll = () => void fetchPanelData().then(setData, () => setData(undefined))
    const timer = setInterval(poll, POLL_MS)
    poll()
    return () => clearInterval(timer)
  }, [])
  return data
}

/** Does what a person would: asks for a code, reads it in the inbox and enters it. */
export async function signInAs(email: string): Promise<void> {
  await api.requestCode({ email }).catch((error: unknown) => {
    if (!hasErrorCode(error, 'code_just_sent')) throw error
  })
  const { mails } = await fetchPanelData()
  const [code = ''] = mails.flatMap(
    mail => (mail.to === email && /^\d{6}/.exec(mail.subject)) || []
  )
  sendSessionToApp(await api.verifyCode({ email, code }))
}
