import { hasErrorCode, type DailyLog, type Vaccination, type Weight } from '@whiskerhood/shared'
import { currentLanguage, i18n } from '../../i18n'
import type { Change } from '../cats/changes'
import type { HealthEntry, OwnCat, OwnRecord } from '../cats/records'
import { defineWrite, type Write } from '../outbox/write'
import type { WriteContext } from './context'

/** A write in this lane goes after the cat itself has reached the server. */
export const catLane = (catId: string) => `cat/${catId}`

type RecordWrite<Changed> = Pick<Write<Change<Changed>>, 'label' | 'release'> &
  Record<Change['action'], (change: Change<Changed>) => Promise<unknown>> & {
    text: (record: Changed) => string
  }

const keyOf = ({ record: { id, catId } }: Change<HealthEntry>) => ({ id, catId })

const editOf = <Entry extends HealthEntry>(change: Change<Entry>) => ({
  ...change.edits,
  ...keyOf(change),
  editId: change.id,
})

const newPhotosOf = ({ edits }: Change<OwnCat>) => (edits?.photo ? [edits.photo] : [])

export function createCatWrites({ api, photos, catRecords }: WriteContext) {
  const recordWrite = <Changed extends OwnRecord>(write: RecordWrite<Changed>) =>
    defineWrite<Change<Changed>>({
      label: write.label,
      text({ action, record, edits }) {
        const text = write.text({ ...record, ...edits })
        return action === 'delete' ? i18n.t('cats.unsentDeletion', { text }) : text
      },
      lane: ({ record }) => catLane(record.kind === 'cat' ? record.id : record.catId),
      async send(change) {
        await write[change.action](change).catch((error: unknown) => {
          if (!hasErrorCode(error, 'already_deleted')) throw error
        })
        // The change leaves the outbox only once its outcome is stored on the phone.
        await catRecords.pull()
      },
      release: write.release,
    })

  return {
    cat: recordWrite<OwnCat>({
      label: 'cats.one',
      text: cat => cat.name,
      add: ({ record }) => api.createCat(record),
      edit(change) {
        const { photo, ...edits } = change.edits ?? {}
        return photos.withUploads(newPhotosOf(change), ([uploaded]) =>
          api.editCat({
            ...edits,
            id: change.record.id,
            editId: change.id,
            photoId: photo && uploaded?.id,
          })
        )
      },
      delete: ({ record }) => api.deleteCat({ id: record.id }),
      release: change => photos.release(newPhotosOf(change)),
    }),

    vaccination: recordWrite<Vaccination>({
      label: 'vaccination.one',
      text: ({ vaccine, notes }) => (notes ? `${vaccine}\n${notes}` : vaccine),
      add: ({ record }) => api.createVaccination(record),
      edit: change => api.editVaccination(editOf(change)),
      delete: change => api.deleteVaccination(keyOf(change)),
    }),

    weight: recordWrite<Weight>({
      label: 'weight.tab',
      text: ({ grams }) => `${(grams / 1000).toLocaleString(currentLanguage())} kg`,
      add: ({ record }) => api.createWeight(record),
      edit: change => api.editWeight(editOf(change)),
      delete: change => api.deleteWeight(keyOf(change)),
    }),

    dailyLog: recordWrite<DailyLog>({
      label: 'dailyLog.tab',
      text: log => log.note ?? i18n.t(`dailyLog.appetites.${log.appetite}`),
      add: ({ record }) => api.createDailyLog(record),
      edit: change => api.editDailyLog({ ...editOf(change), seenNote: change.record.note }),
      delete: change => api.deleteDailyLog(keyOf(change)),
    }),
  }
}
