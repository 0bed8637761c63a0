import { useNavigation } from '@react-navigation/native'
import type { ClinicRequest } from '@whiskerhood/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  useWithdrawClinicRequest,
  type ShownClinicRequest,
} from '../../hooks/api/use-clinic-requests'
import { useFormat } from '../../hooks/use-format'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { IconLine } from '../ui/IconLine'
import { Notice } from '../ui/Notice'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'

const tones = { pending: 'highlight', approved: 'success', rejected: 'danger' } as const

function Outcome({ request }: { request: ClinicRequest }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { id, status, moderatorNote, clinicId, createdAt } = request
  const withdrawal = useWithdrawClinicRequest(id)

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag isPill tone={tones[status]} label={t(`clinicRequests.statuses.${status}`)} />
        <Text variant="small" color="muted">
          {t('clinicRequests.sentOn', { date: format.date(createdAt) })}
        </Text>
      </View>
      {moderatorNote && <Notice text={t('clinicRequests.note', { note: moderatorNote })} />}
      {clinicId && (
        <Button
          isCompact
          variant="outline"
          label={t('clinicRequests.viewClinic')}
          onPress={() => navigation.navigate('Clinic', { id: clinicId })}
        />
      )}
      {status === 'pending' && (
        <Button
          isCompact
          variant="link"
          className="-mb-2 -ml-2 self-start"
          label={t('clinicRequests.withdraw')}
          onPress={withdrawal.run}
        />
      )}
    </>
  )
}

export const MyRequestCard = ({ request }: { request: ShownClinicRequest }) => (
  <Card role="article" className="mb-3 gap-2 p-3.5">
    <Text variant="bodyStrong">{request.name}</Text>
    <IconLine isSmall icon={MapPin} parts={[request.address]} />
    {'queued' in request ? <QueuedStatus queued={request.queued} /> : <Outcome request={request} />}
  </Card>
)
