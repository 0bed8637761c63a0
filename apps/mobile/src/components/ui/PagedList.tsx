import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, View } from 'react-native'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { useColors } from '../../hooks/use-theme'
import { describeError } from '../../i18n'
import { showError } from '../../store/overlays'
import { Button } from './Button'
import { ErrorState } from './ErrorState'
import { PersonBones, Skeleton } from './Skeleton'
import { Text } from './Text'

export type ListRef<Item> = RefObject<FlashListRef<Item> | null>

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  list: PagedQuery<Item>
  renderItem: (item: Item, index: number) => ReactElement
  /** The bones of one row. */
  bones?: ReactNode
  empty: ReactNode
  header?: ReactElement
  /** Follows the last row, once all have loaded. */
  footer?: ReactNode
  /** Leaves room at the end for a floating button. */
  hasFloatingButton?: boolean
  listRef?: ListRef<Item>
}

/** What follows the rows: more on the way, why they did not come, or that there are none. */
function Ending<Item>(props: Pick<Props<Item>, 'list' | 'bones' | 'empty' | 'footer'>) {
  const { list, bones, empty, footer } = props
  const { t } = useTranslation()
  const isEmpty = list.items.length === 0

  if (list.error && isEmpty) return <ErrorState error={list.error} onRetry={list.loadMore} />
  if (list.error) {
    return (
      <View className="items-center py-4">
        <Text variant="small" color="muted" className="text-center">
          {describeError(list.error)}
        </Text>
        <Button variant="link" label={t('common.retry')} onPress={list.loadMore} />
      </View>
    )
  }
  if (list.isLoaded && !list.hasMore) return isEmpty ? empty : footer
  return (
    <Skeleton>
      {bones}
      {isEmpty && bones}
      {isEmpty && bones}
    </Skeleton>
  )
}

/** Gives every list its skeleton, empty, error, refresh and load-more states. */
export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { list, renderItem, bones, empty, header, footer, hasFloatingButton, listRef, ...rest } =
    props
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const ownRef = useRef<FlashListRef<Item>>(null)
  const ref = listRef ?? ownRef
  useScrollToTop(ref)

  function refresh() {
    setIsRefreshing(true)
    void list
      .refresh()
      .catch(showError)
      .finally(() => setIsRefreshing(false))
  }

  return (
    <FlashList
      ref={ref}
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Ending list={list} bones={bones ?? <PersonBones />} empty={empty} footer={footer} />
      }
      onEndReached={list.hasMore ? list.loadMore : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 12,
        paddingBottom: hasFloatingButton ? 88 : 16,
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.card}
        />
      }
      {...rest}
    />
  )
}
