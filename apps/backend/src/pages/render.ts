import { languageField, type Language, type Translated } from '@whiskerhood/shared'
import { Eta } from 'eta'
import type { Request, Response } from 'express'
import { languageOf } from '../middleware/caller'
import { packageFolder } from '../paths'

const templates = new Eta({ views: packageFolder('templates'), cache: true })

export interface PageData extends Record<string, unknown> {
  title: string | Translated
  /** Search engines are kept off a page unless it says otherwise. */
  isIndexed?: boolean
}

/** The language that the address asks for with `?lang=`, or else the browser's. */
export const pageLanguageOf = (request: Request): Language =>
  languageField.safeParse(request.query.lang).data ?? languageOf(request)

/**
 * Answers with a template. Beside `data`, it has `it.language`, `it.t` to pick from a `Translated`,
 * and `it.link` to keep the language in the address of another page.
 */
export function sendPage(response: Response, template: string, data: PageData): void {
  const language = pageLanguageOf(response.req)
  const html = templates.render(template, {
    ...data,
    title: typeof data.title === 'string' ? data.title : data.title[language],
    language,
    isPosted: response.req.method === 'POST',
    t: (text: Translated) => text[language],
    link: (path: string) => `${path}?lang=${language}`,
  })
  response.set({ 'cache-control': 'no-store', 'content-language': language }).send(html)
}
