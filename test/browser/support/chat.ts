import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { article, button, field } from './screen'

/** Sends a message from outside the app. */
export const say = ({ api }: Actor, recipient: Actor, text: string) =>
  api.sendMessage({ id: randomUUID(), recipientId: recipient.id, text })

export async function write(page: Page, words: string) {
  await field(page, 'Message').fill(words)
  await button(page, 'Send').click()
  await expect(article(page, words)).toBeVisible()
}

export const statusMark = (page: Page, words: string, name: string) =>
  article(page, words).getByRole('img', { name, exact: true })

/** The first line of each message, top to bottom. The list recycles rows, so the page's order differs. */
export const threadOn = (page: Page) =>
  page
    .getByRole('article')
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map(row => row.innerText.split('\n')[0])
    )

export async function chooseFromMenu(page: Page, label: string) {
  await button(page, 'More options').click()
  await button(page, label).click()
}
