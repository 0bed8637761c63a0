import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { hasErrorCode } from '@whiskerhood/shared'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ClinicFacts } from '../../components/clinics/ClinicFacts'
import { ClinicMenuButton } from '../../components/clinics/ClinicMenuButton'
import { OthersReview } from '../../components/clinics/OthersReview'
import { OwnReview } from '../../components/clinics/OwnReview'
import { Button } from '../../components/ui/Button'
import { CardBones } from '../../components/ui/CardBones'
import { PagedList } from '../../components/ui/PagedList'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Text } from '../../components/ui/Text'
import { useClinic, useOthersReviews, useUnsentReview } from '../../hooks/api/use-clinics'
import { refreshingAlso } from '../../hooks/api/use-paged-query'
import { useAsWriter } from '../../hooks/use-as-member'
import { openLink } from '../../lib/open-link'
import { findListedClinic } from '../../lib/queries/clinic-cache'
import { useMember } from '../../store/session'

export function ClinicScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asWriter = useAsWriter()
  const isModerator = useMember()?.role === 'moderator'
  const { id } = route.params
  const query = useClinic(id)
  const reviews = refreshingAlso(useOthersReviews(id), query)
  const isGone = hasErrorCode(query.error, 'not_found')
  const clinic = isGone ? undefined : (query.data ?? findListedClinic(id))
  const phone = clinic?.phone
  const myReview = query.data?.myReview
  const hasReviewed = Boolean(useUnsentReview(id) ?? myReview)

  const review = () => asWriter(() => navigation.navigate('Review', { id }))

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      {phone && (
        <Button
          variant="outline"
          icon={Phone}
          className="grow"
          label={t('clinics.call')}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      <Button
        className="shrink grow"
        label={t(hasReviewed ? 'reviews.edit' : 'reviews.write')}
        onPress={review}
      />
    </View>
  )

  return (
    <Screen
      title={t('clinics.one')}
      actions={clinic && isModerator && <ClinicMenuButton id={id} />}
      footer={clinic && footer}
    >
      {clinic ? (
        <PagedList
          list={reviews}
          header={
            <>
              <View className="gap-4 pb-2 pt-1">
                <ClinicFacts clinic={clinic} />
                <Section title={t('reviews.title')} />
              </View>
              <OwnReview clinicId={id} sent={myReview} onEdit={review} />
            </>
          }
          renderItem={each => <OthersReview review={each} />}
          empty={
            !hasReviewed && (
              <Text color="muted" className="py-6 text-center">
                {t('reviews.empty')}
              </Text>
            )
          }
        />
      ) : (
        <QueryView query={query} bones={<CardBones isAlone />} />
      )}
    </Screen>
  )
}
