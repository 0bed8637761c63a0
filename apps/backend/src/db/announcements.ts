/** News of a write, for the parts of this server that must not hear of it before it commits. */
export interface Announcements {
  alertsRaised: { id: string; recipientId: string }[]
}

export type Announce = <Name extends keyof Announcements>(
  name: Name,
  news: Announcements[Name]
) => void

export type OnAnnounced = <Name extends keyof Announcements>(
  name: Name,
  listener: (news: Announcements[Name]) => void
) => void
