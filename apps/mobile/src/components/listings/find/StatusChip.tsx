import { listingStatusNames, statusesOf, type ListingStatus } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { changeFilters, useBrowsing } from '../../../hooks/use-browsing'
import { useLanguage } from '../../../hooks/use-language'
import { ChoiceChip } from '../../ui/ChoiceChip'

export function StatusChip({ isPlain }: { isPlain?: boolean }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { segment, filters } = useBrowsing()
  const nameOf = (status: ListingStatus | null) =>
    status ? listingStatusNames[status][language] : t('listingFilters.anyStatus')

  return (
    <ChoiceChip
      isPlain={isPlain}
      isOn={filters.status !== 'open'}
      label={t('listingFilters.status', { name: nameOf(filters.status) })}
      options={[...statusesOf(segment), null]}
      value={filters.status}
      labelOf={nameOf}
      onChange={status => changeFilters({ status })}
    />
  )
}
