import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../../components/members/MemberLine'
import { NothingToModerate } from '../../components/moderation/NothingToModerate'
import { StatusButton } from '../../components/moderation/StatusButton'
import { Card } from '../../components/ui/Card'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { useSuspendedMembers } from '../../hooks/api/use-moderation'
import { useFormat } from '../../hooks/use-format'

export function SuspendedMembersScreen() {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Screen title={t('moderation.suspended.title')}>
      <PagedList
        list={useSuspendedMembers()}
        renderItem={member => (
          <View className="pb-3">
            <Card role="article" className="gap-2 p-3.5">
              <MemberLine member={member}>
                <StatusButton member={member} status="suspended" />
              </MemberLine>
              {member.reason && <Text>{member.reason}</Text>}
              <Text variant="small" color="muted">
                {t('suspension.since', { date: format.date(member.since) })}
              </Text>
            </Card>
          </View>
        )}
        empty={<NothingToModerate list="suspended" />}
      />
    </Screen>
  )
}
