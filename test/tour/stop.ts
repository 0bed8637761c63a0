import type { Page } from '@playwright/test'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import type { Hands } from './hands'
import type { Landmarks } from './landmarks'

export interface Stop {
  /** A route's name or a page's template, and after a dot the state that it is in. */
  name: string
  /** The link that leads there. */
  at: string | ((landmarks: Landmarks) => string)
  /** The rest of the way, for what has no link of its own. */
  go?: (hands: Hands) => Promise<unknown>
}

/** The stops that one person makes. Each can be made without those before it. */
export interface Leg {
  as?: (server: Sandbox) => Promise<Actor>
  /** The stops are the server's pages, and not the app's screens. */
  isOnWeb?: boolean
  stops: Stop[]
}

/** `loaded` waits for the page again, as after a change of its size. */
export type Inspect = (page: Page, name: string, loaded: () => Promise<void>) => Promise<void>
