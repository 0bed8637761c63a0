import { MAX_MESSAGE_LENGTH, type MemberSummary } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import ImageIcon from 'lucide-react-native/icons/image'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cardDraftKey, messageDraftKey } from '../../hooks/use-chat'
import { useDraft } from '../../hooks/use-draft'
import { enqueue } from '../../hooks/use-outbox'
import type { ShownCard } from '../../lib/listings/card'
import type { LocalPhoto } from '../../lib/photos/local-photos'
import { usePicking } from '../../lib/photos/picker'
import { showMenu, viewPhotos } from '../../store/overlays'
import { useAccount } from '../../store/session'
import { ListingCardLink } from '../listings/ListingCardLink'
import { photoSourceItems } from '../photos/source-items'
import { TrayTile } from '../photos/TrayTile'
import { Composer } from '../ui/Composer'
import { IconButton } from '../ui/IconButton'

interface Props {
  recipient: MemberSummary
  /** Given once there are messages. Before the first, nobody is told of typing. */
  conversationId: string | undefined
  onQueued: () => void
}

export function MessageComposer({ recipient, conversationId, onQueued }: Props) {
  const { t } = useTranslation()
  const { chat, photos } = useAccount()
  const isPicking = usePicking() !== null
  const draftKey = messageDraftKey(recipient.id)
  const [photo, setPhoto] = useDraft<LocalPhoto | null>(`${draftKey}/photo`, null)
  const [listing, setListing] = useDraft<ShownCard | null>(cardDraftKey(recipient.id), null)

  function removePhoto(picked: LocalPhoto) {
    setPhoto(null)
    void photos.release([picked])
  }

  async function send(text: string): Promise<boolean> {
    setPhoto(null)
    setListing(null)
    const isQueued = await enqueue('message', { id: randomUUID(), recipient, text, photo, listing })
    if (isQueued) {
      onQueued()
    } else {
      setPhoto(photo)
      setListing(listing)
    }
    return isQueued
  }

  return (
    <>
      {listing && (
        <ListingCardLink listing={listing} className="mb-3">
          <IconButton
            icon={X}
            color="muted"
            label={t('listings.detach')}
            onPress={() => setListing(null)}
          />
        </ListingCardLink>
      )}
      {photo && (
        <View className="mb-3 w-36">
          <TrayTile
            photo={photo}
            number={1}
            onPress={() => viewPhotos([photo])}
            onRemove={() => removePhoto(photo)}
          />
        </View>
      )}
      <Composer
        draftKey={draftKey}
        label={t('messages.one')}
        max={MAX_MESSAGE_LENGTH}
        hasAttachment={photo !== null}
        onSend={send}
        onType={() => conversationId && chat.signalTyping(conversationId)}
        start={
          <IconButton
            icon={ImageIcon}
            color="muted"
            className="-ml-2"
            label={t('messages.addPhoto')}
            isDisabled={isPicking || photo !== null}
            onPress={() => showMenu(photoSourceItems('private', setPhoto))}
          />
        }
      />
    </>
  )
}
