import { listingOrders } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { changeBrowsing, useBrowsing } from '../../../hooks/use-browsing'
import { ChoiceChip } from '../../ui/ChoiceChip'
import { StatusChip } from './StatusChip'

export function ListControls() {
  const { t } = useTranslation()
  const { sort } = useBrowsing()
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <StatusChip isPlain />
      <ChoiceChip
        isPlain
        label={t(`listingFilters.orders.${sort}`)}
        options={listingOrders}
        value={sort}
        labelOf={order => t(`listingFilters.orders.${order}`)}
        onChange={order => changeBrowsing({ sort: order })}
      />
    </View>
  )
}
