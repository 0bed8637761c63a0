import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { CaseDecision, ReportTargetType, Sent } from '@whiskerhood/shared'
import { readAllPages } from './calls'

export const report = (
  { api }: Actor,
  targetType: ReportTargetType,
  targetId: string,
  rest: Partial<Sent<'createReport'>> = {}
) => api.createReport({ id: randomUUID(), targetType, targetId, reason: 'spam', ...rest })

export const reportByAll = (reporters: Actor[], targetType: ReportTargetType, targetId: string) =>
  Promise.all(reporters.map(reporter => report(reporter, targetType, targetId)))

/** An item's case, found as a moderator would: in the queue or among the hidden items. */
export async function caseOf({ api }: Actor, targetId: string) {
  const lists = await Promise.all(
    [api.listOpenCases, api.listHiddenCases].map(list => readAllPages(cursor => list({ cursor })))
  )
  const listed = lists.flatMap(list => list.items).find(each => each.targetId === targetId)
  return listed && api.getCase({ id: listed.id })
}

export async function decide(moderator: Actor, targetId: string, decision: CaseDecision) {
  const reportCase = await caseOf(moderator, targetId)
  if (!reportCase) throw new Error('The item is neither in the queue nor hidden')
  await moderator.api.decideCase({ id: reportCase.id, decision, reason: 'Checked' })
}
