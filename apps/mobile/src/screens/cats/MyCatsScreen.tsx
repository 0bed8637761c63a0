import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { CatGrid } from '../../components/cats/CatGrid'
import { EmptyState } from '../../components/ui/EmptyState'
import { TabScreen } from '../../components/ui/TabScreen'
import { useAsMember } from '../../hooks/use-as-member'
import { useMember } from '../../store/session'

export function MyCatsScreen() {
  const { t } = useTranslation()
  const asMember = useAsMember()
  return (
    <TabScreen title={t('cats.title')}>
      {useMember() ? (
        <CatGrid />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            title={t('cats.guestTitle')}
            body={t('cats.emptyBody')}
            action={{ label: t('signIn.title'), onPress: asMember }}
          />
        </ScrollView>
      )}
    </TabScreen>
  )
}
