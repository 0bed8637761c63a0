import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { EmptyState } from '../../components/ui/EmptyState'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { SearchField } from '../../components/ui/SearchField'
import { Text } from '../../components/ui/Text'
import { useLanguage } from '../../hooks/use-language'
import { cityList } from '../../lib/places/cities'
import { packCity, type City } from '../../lib/places/city-list'
import { usePlaceRequests } from '../../store/place-requests'

export function CityScreen() {
  const { t } = useTranslation()
  const language = useLanguage()
  const navigation = useNavigation()
  const request = usePlaceRequests(requests => requests.city)
  const [typed, setTyped] = useState('')
  const sought = useDeferredValue(typed.trim())
  const cities = useMemo(() => (sought ? cityList().search(sought) : []), [sought])

  const whereIs = ({ near, region, country }: City) =>
    [near && t('places.near', { name: near }), region, cityList().countries[country]?.[language]]
      .filter(Boolean)
      .join(', ')

  function pick(city: City) {
    navigation.goBack()
    request?.onPick(city)
  }

  return (
    <Screen title={t('places.chooseCity')} isTask>
      <View className="px-4 pt-4">
        <SearchField label={t('places.search')} autoFocus value={typed} onChangeText={setTyped} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-4 p-4">
        {cities.length > 0 ? (
          <RowGroup>
            {cities.map(city => (
              <Row
                key={packCity(city)}
                label={city.name[language]}
                detail={whereIs(city)}
                onPress={() => pick(city)}
              />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            scene={sought ? 'box' : 'yarn'}
            title={t(sought ? 'places.noCityTitle' : 'places.searchTitle')}
            body={t(sought ? 'places.noCityBody' : 'places.searchBody')}
          />
        )}
        <Text variant="caption" color="muted" className="text-center">
          {t('places.credit')}
        </Text>
      </ScrollView>
    </Screen>
  )
}
