import type { MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../../components/members/MemberLine'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { useBlocked, useDeleteCommentsBy, useUnblock } from '../../hooks/api/use-blocks'
import { useReport } from '../../hooks/api/use-reports'
import { showMenu } from '../../store/overlays'

function BlockedRow({ member }: { member: MemberSummary }) {
  const { t } = useTranslation()
  const unblock = useUnblock(member)
  // Their profile no longer opens, so it is reported from here.
  const report = useReport({ targetType: 'profile', targetId: member.id })
  const deleteComments = useDeleteCommentsBy(member)
  return (
    <View className="py-2">
      <MemberLine member={member} onPress={() => showMenu([report.menuItem, deleteComments])}>
        <Button
          isCompact
          variant="outline"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockNamed', { name: member.displayName })}
          isBusy={unblock.isBusy}
          onPress={unblock.run}
        />
      </MemberLine>
    </View>
  )
}

export function BlockedScreen() {
  const { t } = useTranslation()
  const blocked = useBlocked()
  return (
    <Screen title={t('blocks.title')}>
      <PagedList
        list={blocked}
        header={
          blocked.items.length > 0 ? (
            <Text variant="small" color="muted" className="pb-2">
              {t('blocks.hint')}
            </Text>
          ) : undefined
        }
        renderItem={member => <BlockedRow member={member} />}
        empty={
          <EmptyState scene="nap" title={t('blocks.emptyTitle')} body={t('blocks.emptyBody')} />
        }
      />
    </Screen>
  )
}
