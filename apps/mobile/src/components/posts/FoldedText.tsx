import { useRecyclingState } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '../ui/Button'
import { LinkedText } from '../ui/LinkedText'

const FOLDED_LINES = 6
const CHARACTERS_IN_WIDE_LINE = 50

/** Estimated, since measuring would draw each row twice. It errs towards showing the text whole. */
const isLong = (text: string) =>
  text
    .split('\n')
    .reduce((lines, line) => lines + 1 + Math.floor(line.length / CHARACTERS_IN_WIDE_LINE), 0) >
  FOLDED_LINES

interface Props {
  id: string
  text: string
  onPress: () => void
}

export function FoldedText({ id, text, onPress }: Props) {
  const { t } = useTranslation()
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [id])
  const isFolded = !isUnfolded && isLong(text)

  return (
    <View>
      {/* A short cut for a finger. A screen reader gets the text, and opens it by its comments. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} className="active:opacity-60">
        <LinkedText text={text} numberOfLines={isFolded ? FOLDED_LINES : undefined} />
      </Pressable>
      {isFolded && (
        <Button
          isCompact
          variant="link"
          label={t('common.showMore')}
          className="-mb-2 -ml-2 self-start"
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </View>
  )
}
