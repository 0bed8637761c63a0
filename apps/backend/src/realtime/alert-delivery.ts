import type { Parts } from '../parts'
import { getAlerts } from '../services/alerts/activity'
import type { RaisedAlerts } from '../services/alerts/raise'

/** Alerts raised this close together reach the other servers in one query. */
const GATHERING_MS = 25

/**
 * Sends each committed alert to its recipient's sockets. Servers pass on only ids, and each reads
 * the alerts of the members connected to it, so an alert to a closed app costs no read.
 */
export function deliverAlerts({ db, log, sockets }: Parts) {
  let gathered: RaisedAlerts[] = []

  async function deliverHere(raised: RaisedAlerts): Promise<void> {
    const ids = raised.filter(each => sockets.isHere(each.recipientId)).map(each => each.id)
    if (ids.length === 0) return
    try {
      for (const { recipientId, ...alert } of await getAlerts(db, ids)) {
        sockets.emitHere(recipientId, 'alert:new', alert)
      }
    } catch (err) {
      log.warn({ err }, 'alerts not delivered')
    }
  }

  function flush(): void {
    const raised = gathered.flat()
    gathered = []
    if (raised.length === 0) return
    sockets.io.serverSideEmit('alertsRaised', raised)
    void deliverHere(raised)
  }

  sockets.io.on('alertsRaised', deliverHere)
  db.onAnnounced('alertsRaised', raised => {
    if (gathered.push(raised) === 1) setTimeout(flush, GATHERING_MS)
  })
}
