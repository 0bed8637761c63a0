import './stage.css'
import { useState } from 'react'
import { inboxUrl } from '../addresses'
import { signInAs, usePanelData } from './panel-data'

const SHOWN_MAILS = 4

/** The app in a phone-sized frame, beside the demo accounts and the latest mail. */
export function Stage() {
  const data = usePanelData()
  const [failure, setFailure] = useState('')

  function choose(email: string) {
    setFailure('')
    signInAs(email).catch((error: unknown) => setFailure(String(error)))
  }

  return (
    <main className="stage">
      <iframe title="Whiskerhood" src={window.location.href} />
      <aside>
        <h1>Whiskerhood preview</h1>
        <p>Sign up in the app with any address, and its code arrives below. Or be a neighbour:</p>

        <h2>Demo accounts</h2>
        <div className="accounts">
          {data?.accounts.map(({ email, displayName, isModerator }) => (
            <button key={email} title={email} onClick={() => choose(email)}>
              {displayName} {isModerator && <small>Moderator</small>}
            </button>
          ))}
        </div>
        {!data && <p>Waiting for the server…</p>}
        {failure && <p role="alert">{failure}</p>}

        <h2>Latest mail</h2>
        {data?.mails.length === 0 && <p>Nothing yet.</p>}
        {data?.mails.slice(0, SHOWN_MAILS).map(({ to, subject, receivedAt }) => (
          <article key={to + receivedAt}>
            <strong>{subject}</strong>
            <p>To {to}</p>
          </article>
        ))}
        <a href={inboxUrl} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
      </aside>
    </main>
  )
}
