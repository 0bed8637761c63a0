import type { PendingClinicRequest } from '@whiskerhood/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../../components/members/MemberLine'
import { Verdict } from '../../components/moderation/Verdict'
import { MapPreview } from '../../components/places/MapPreview'
import { Card } from '../../components/ui/Card'
import { CardBones } from '../../components/ui/CardBones'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconLine } from '../../components/ui/IconLine'
import { Notice } from '../../components/ui/Notice'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import {
  useDecideClinicRequest,
  usePendingClinicRequests,
} from '../../hooks/api/use-clinic-requests'
import { useTimeAgo } from '../../hooks/use-time-ago'

function RequestCard({ request }: { request: PendingClinicRequest }) {
  const { t } = useTranslation()
  const { id, name, address, phone, similar, requester, createdAt } = request
  const decision = useDecideClinicRequest(id)
  return (
    <Card role="article" className="mb-3">
      <MapPreview point={request} />
      <View className="gap-2 p-3.5">
        <Text variant="header">{name}</Text>
        <IconLine isSmall icon={MapPin} parts={[address]} />
        {phone && <IconLine isSmall icon={Phone} parts={[phone]} />}
        {similar.map(clinic => (
          <Notice key={clinic.id} tone="warning" text={t('clinicRequests.similar', clinic)} />
        ))}
        <MemberLine member={requester} details={[useTimeAgo(createdAt)]} />
        <Verdict key={id} subjectId={id} topic="clinicRequests" onDecide={decision.run} />
      </View>
    </Card>
  )
}

export function PendingRequestsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('clinicRequests.title')}>
      <PagedList
        list={usePendingClinicRequests()}
        bones={<CardBones />}
        renderItem={request => <RequestCard request={request} />}
        empty={
          <EmptyState
            scene="nap"
            title={t('clinicRequests.noneWaitingTitle')}
            body={t('clinicRequests.noneWaitingBody')}
          />
        }
      />
    </Screen>
  )
}
