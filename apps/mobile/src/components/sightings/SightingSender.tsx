import Globe from 'lucide-react-native/icons/globe'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import type { ShownSighting } from '../../hooks/api/use-sightings'
import { useOpenConversation } from '../../hooks/use-chat'
import type { ShownCard } from '../../lib/listings/card'
import { openLink } from '../../lib/open-link'
import { MemberLine } from '../members/MemberLine'
import { Button } from '../ui/Button'
import { IconLine } from '../ui/IconLine'

const opening = (url: string) => () => openLink(url)

/** An address may hold `?` or `&`, which must not become fields of the new mail. */
const mailUrlOf = (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`

const reply = { variant: 'outline', isCompact: true } as const

interface Props {
  sighting: ShownSighting
  about?: ShownCard
}

/** Who sent a sighting, and each way to answer them. */
export function SightingSender({ sighting, about }: Props) {
  const { t } = useTranslation()
  const openConversation = useOpenConversation()
  const { author, phone, email } = sighting

  if (author) {
    return (
      <>
        <MemberLine member={author} />
        <Button
          {...reply}
          icon={MessageCircle}
          label={t('listings.message')}
          onPress={() => openConversation(author, about)}
        />
      </>
    )
  }
  return (
    <>
      <IconLine
        isSmall
        icon={Globe}
        parts={[t((phone ?? email) ? 'sightings.fromWeb' : 'sightings.fromWebNoReply')]}
      />
      {phone && <Button {...reply} icon={Phone} label={phone} onPress={opening(`tel:${phone}`)} />}
      {email && <Button {...reply} icon={Mail} label={email} onPress={opening(mailUrlOf(email))} />}
    </>
  )
}
