import { hasErrorCode, type CompetitionDetail } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import type { AnyPhoto } from '../photos/local-photos'
import { addToLists, changeCached } from '../queries/cache'
import { keys } from '../queries/keys'
import { invalidate } from '../queries/query-client'
import { catLane } from './cat-writes'
import type { WriteContext } from './context'

interface NewEntry {
  id: string
  competitionId: string
  catId: string
  catName: string
  photos: AnyPhoto[]
}

export const createCompetitionWrites = ({ api, photos }: WriteContext) => ({
  competitionEntry: defineWrite<NewEntry>({
    label: 'entries.one',
    text: entry => entry.catName,
    lane: entry => catLane(entry.catId),
    async send({ catName, ...entry }) {
      const entered = await photos.withUploads(entry.photos, uploaded =>
        api.enterCompetition({ ...entry, photos: uploaded })
      )
      addToLists(keys.competitions.gallery(entry.competitionId), entered, 'first')
      void invalidate(keys.competitions.all)
    },
    release: entry => photos.release(entry.photos),
  }),

  vote: defineWrite<{ competitionId: string; entryId: string; isOn: boolean }>({
    label: 'entries.yourVote',
    isWish: true,
    lane: vote => `competition/${vote.competitionId}`,
    async send({ competitionId, entryId, isOn }) {
      try {
        await (isOn ? api.castVote({ competitionId, entryId }) : api.retractVote({ competitionId }))
      } catch (error) {
        if (hasErrorCode(error, 'voting_not_open', 'not_found'))
          void invalidate(keys.competitions.all)
        throw error
      }
      changeCached<CompetitionDetail>(keys.competitions.detail(competitionId), competition => ({
        ...competition,
        votedEntryId: isOn ? entryId : null,
      }))
      // It shows as waiting until the new totals are in.
      await invalidate(keys.competitions.all)
    },
  }),
})
