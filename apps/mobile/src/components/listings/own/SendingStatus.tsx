import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import type { QueuedWrite } from '../../../hooks/use-outbox'
import { useUploadProgress } from '../../../hooks/use-upload-progress'
import type { AnyPhoto } from '../../../lib/photos/local-photos'
import { QueuedStatus } from '../../outbox/QueuedStatus'
import { Notice } from '../../ui/Notice'
import { Tag } from '../../ui/Tag'

/** How far a listing is on its way out, so that a slow connection does not look like a dead one. */
export function SendingStatus({ queued, photos }: { queued: QueuedWrite; photos: AnyPhoto[] }) {
  const { t } = useTranslation()
  const percent = useUploadProgress(photos)
  if (queued.refusal) return <QueuedStatus queued={queued} />

  return (
    <>
      {percent === undefined ? (
        <QueuedStatus queued={queued} />
      ) : (
        <Tag
          isPill
          tone="highlight"
          icon={CloudUpload}
          label={t('listings.sendingPhotos', { percent })}
          className="self-start"
        />
      )}
      <Notice text={t('listings.unsent')} />
    </>
  )
}
