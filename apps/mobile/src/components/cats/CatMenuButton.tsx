import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { deleteRecord } from '../../hooks/cat-changes'
import type { OwnCat } from '../../lib/cats/records'
import { confirm, showMenu, showToast } from '../../store/overlays'
import { useCatListingItems } from '../listings/use-cat-listing-items'
import { IconButton } from '../ui/IconButton'

export function CatMenuButton({ cat }: { cat: OwnCat }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listingItems = useCatListingItems(cat)

  async function remove() {
    const isSure = await confirm({
      title: t('cats.deleteTitle', { name: cat.name }),
      body: t('cats.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isSure) return
    navigation.goBack()
    if (await deleteRecord(cat)) showToast(t('cats.deleted'))
  }

  const openMenu = () =>
    showMenu([
      ...listingItems,
      { label: t('cats.delete'), icon: Trash, isDestructive: true, onPress: remove },
    ])

  return <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
}
