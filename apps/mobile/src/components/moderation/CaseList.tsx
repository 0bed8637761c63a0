import { useNavigation } from '@react-navigation/native'
import { reportTargetNames, type ReportCaseSummary } from '@whiskerhood/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { useLanguage } from '../../hooks/use-language'
import { PhotoImage } from '../photos/PhotoImage'
import { CardBones } from '../ui/CardBones'
import { CardLink } from '../ui/CardLink'
import { PagedList } from '../ui/PagedList'
import { Text } from '../ui/Text'
import { Age } from './Age'
import { CaseTags } from './CaseTags'

function CaseRow({ reportCase }: { reportCase: ReportCaseSummary }) {
  const language = useLanguage()
  const navigation = useNavigation()
  const { id, targetType, author, snapshot, current, openedAt, hiddenAt } = reportCase
  const content = snapshot ?? current
  const photo = content?.photos[0]
  const since = openedAt ?? hiddenAt

  return (
    <CardLink onPress={() => navigation.navigate('Case', { id })} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {[reportTargetNames[targetType][language], author?.displayName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {since && <Age instant={since} />}
      </View>
      <View className="flex-row items-start gap-3">
        <Text variant="small" numberOfLines={3} className="flex-1">
          {content?.text}
        </Text>
        {photo && (
          <View className="h-16 w-16 overflow-hidden rounded-control bg-track">
            <PhotoImage photo={photo} />
          </View>
        )}
      </View>
      <CaseTags reportCase={reportCase} />
    </CardLink>
  )
}

export const CaseList = (props: { list: PagedQuery<ReportCaseSummary>; empty: ReactNode }) => (
  <PagedList
    {...props}
    renderItem={reportCase => <CaseRow reportCase={reportCase} />}
    bones={<CardBones />}
  />
)
