import { FlashList } from '@shopify/flash-list'
import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type LayoutChangeEvent, type NativeScrollEvent } from 'react-native'
import { useOlderMessages } from '../../hooks/api/use-messages'
import type { MessageRow } from '../../lib/chat/shown-messages'
import { shadows } from '../../theme/tokens'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import type { ListRef } from '../ui/PagedList'
import { Bone, Skeleton } from '../ui/Skeleton'
import { MessageItem } from './MessageItem'

/** Within this share of its height from the end, the list follows new messages. */
const FOLLOWING_RANGE = 0.25

const keepPosition = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOWING_RANGE,
  // A scroll still under way when the next message comes would count as having left the end.
  animateAutoScrollToBottom: false,
}

const hasLeftTheEnd = ({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + FOLLOWING_RANGE)

interface Props {
  memberId: string
  rows: MessageRow[]
  hasOlder: boolean
  isStranger: boolean
  listRef: ListRef<MessageRow>
}

/** Opens at the first new message, or else at the end, and keeps its place as history loads. */
export function MessageList({ memberId, rows, hasOlder, isStranger, listRef }: Props) {
  const { t } = useTranslation()
  const older = useOlderMessages(memberId)
  const [firstNewIndex] = useState(() => rows.findIndex(row => row.isFirstNew))
  const [isAway, setIsAway] = useState(false)
  const height = useRef(0)

  /** The keyboard, or a growing composer, must not cover the latest messages. */
  function stayAtEnd({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < height.current && !isAway) listRef.current?.scrollToEnd({ animated: false })
    height.current = layout.height
  }

  // One height whatever it holds, so that the rows below it never move.
  const top = (
    <View className="h-14 justify-center px-4">
      {hasOlder &&
        (older.hasFailed ? (
          <Button isCompact variant="link" label={t('messages.loadOlder')} onPress={older.load} />
        ) : (
          <Skeleton>
            <Bone className="h-10 w-3/5 rounded-sheet" />
          </Skeleton>
        ))}
    </View>
  )

  return (
    <View className="flex-1" onLayout={stayAtEnd}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.photo ? 'photo' : 'text')}
        renderItem={({ item }) => (
          <MessageItem memberId={memberId} row={item} isStranger={isStranger} />
        )}
        ListHeaderComponent={top}
        initialScrollIndex={firstNewIndex < 0 ? undefined : firstNewIndex}
        maintainVisibleContentPosition={keepPosition}
        onStartReached={hasOlder ? older.load : undefined}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAway(hasLeftTheEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {isAway && (
        <View className="absolute bottom-3 right-4 rounded-full bg-raised" style={shadows.floating}>
          <IconButton
            icon={ChevronsDown}
            label={t('messages.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  )
}
