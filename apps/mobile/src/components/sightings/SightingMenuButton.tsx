import { describePoint, type MemberSummary } from '@whiskerhood/shared'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../hooks/api/use-blocks'
import { useSightingActions, type ShownSighting } from '../../hooks/api/use-sightings'
import { copyItem } from '../../lib/clipboard'
import { showMenu, type MenuItem } from '../../store/overlays'
import { IconButton } from '../ui/IconButton'

interface Props {
  sighting: ShownSighting
}

function MenuButton({ sighting, block }: Props & { block?: MenuItem }) {
  const { t } = useTranslation()
  const { remove, blockSender } = useSightingActions(sighting)
  const { pin, received } = sighting
  const blockAddress = { label: t('sightings.block.label'), icon: Ban, onPress: blockSender }

  const open = () =>
    showMenu([
      pin !== null && {
        ...copyItem(describePoint(pin)),
        label: t('sightings.copyPin'),
      },
      { label: t('sightings.remove.label'), icon: Trash, isDestructive: true, onPress: remove },
      received && { ...(block ?? blockAddress), isDestructive: true },
    ])

  return <IconButton icon={Ellipsis} label={t('common.options')} color="muted" onPress={open} />
}

function MemberMenuButton({ member, ...props }: Props & { member: MemberSummary }) {
  return <MenuButton {...props} block={useBlock(member).menuItem()} />
}

/** A member is blocked as anywhere else, and a visitor by their address. */
export function SightingMenuButton(props: Props) {
  const { author } = props.sighting
  return author ? <MemberMenuButton {...props} member={author} /> : <MenuButton {...props} />
}
