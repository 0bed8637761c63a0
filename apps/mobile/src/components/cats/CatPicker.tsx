import { useIsFocused, useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useCats } from '../../hooks/use-cats'
import type { OwnCat } from '../../lib/cats/records'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { CatSummary } from './CatSummary'

interface Props {
  title: string
  /** Marks the cats that cannot be picked. */
  isTaken?: (cat: OwnCat) => boolean
  onPick: (cat: OwnCat) => unknown
  onClose: () => void
}

/** A sheet of the member's cats. It steps aside while they add one, and comes back with it. */
export function CatPicker({ title, isTaken, onPick, onClose }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const cats = useCats()
  if (!useIsFocused()) return null

  return (
    <Sheet title={title} onClose={onClose}>
      {cats.length === 0 && <Text color="muted">{t('cats.noneToPick')}</Text>}
      {cats.map(cat => (
        <Pressable
          key={cat.id}
          role="button"
          disabled={isTaken?.(cat)}
          onPress={() => onPick(cat)}
          className={clsx('active:opacity-60', isTaken?.(cat) && 'opacity-40')}
        >
          <CatSummary cat={cat} isSmall />
        </Pressable>
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('cats.add')}
        onPress={() => navigation.navigate('CatEditor')}
      />
    </Sheet>
  )
}
