import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useBoostersDue, useCats, useRecordList } from '../../hooks/use-cats'
import { useAccount } from '../../store/session'
import { DetectorLink } from '../breeds/DetectorLink'
import { BoosterNotice } from '../health/BoosterNotice'
import { EmptyState } from '../ui/EmptyState'
import { FloatingButton } from '../ui/FloatingButton'
import { PagedList } from '../ui/PagedList'
import { CatCard, CatCardBones } from './CatCard'

export function CatGrid() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const cats = useCats()
  const list = useRecordList(cats)
  const boosters = useBoostersDue()
  useFocusEffect(useAccount().cats.refresh)

  const adding = {
    icon: Plus,
    label: t('cats.add'),
    onPress: () => navigation.navigate('CatEditor'),
  }

  if (list.isLoaded && cats.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState title={t('cats.emptyTitle')} body={t('cats.emptyBody')} action={adding}>
          <DetectorLink />
        </EmptyState>
      </ScrollView>
    )
  }

  const notices = (
    <View className={clsx('gap-2', boosters.length > 0 && 'pb-3')}>
      {boosters.map(dose => (
        <BoosterNotice
          key={dose.id}
          dose={dose}
          catName={cats.find(cat => cat.id === dose.catId)?.name}
          onPress={() => navigation.navigate('CatHealth', { id: dose.catId })}
        />
      ))}
    </View>
  )

  return (
    <>
      <PagedList
        list={list}
        numColumns={2}
        hasFloatingButton
        header={notices}
        footer={<DetectorLink />}
        bones={<CatCardBones />}
        empty={null}
        renderItem={(cat, index) => (
          <View className={clsx('grow pb-3', index % 2 === 0 ? 'pr-1.5' : 'pl-1.5')}>
            <CatCard cat={cat} />
          </View>
        )}
      />
      <FloatingButton {...adding} />
    </>
  )
}
