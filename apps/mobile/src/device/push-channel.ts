export interface PushMessage {
  /** Scheduling an id again replaces its earlier message, whether waiting or shown. */
  id: string
  title: string
  body?: string
  /** The deep link that a tap opens, as in `/posts/1`. */
  link: string
  /** The instant at which it shows. Without one it shows at once. */
  at?: string
}

export type PushPermission = 'granted' | 'denied' | 'undetermined'

/** How the app gets a person's attention. Nothing behind it leaves the device. */
export interface PushChannel {
  /** Asks to show notifications. It prompts only while the system still allows asking. */
  register(): Promise<PushPermission>
  /** The answer so far, without asking. */
  permission(): Promise<PushPermission>
  /** Hears each message that is tapped, the one that started the app included, until undone. */
  onMessage(listener: (message: PushMessage) => void): () => void
  schedule(message: PushMessage): Promise<void>
  /** The messages whose time has not come yet. */
  scheduled(): Promise<PushMessage[]>
  /** Removes a message, whether waiting or shown. */
  cancel(id: string): Promise<void>
  cancelAll(): Promise<void>
}
