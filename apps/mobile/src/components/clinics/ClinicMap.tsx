import type { Area } from '@whiskerhood/shared'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useClinicsOnMap } from '../../hooks/api/use-clinics'
import { ClusterMap } from '../places/ClusterMap'
import { ErrorState } from '../ui/ErrorState'
import { Tag } from '../ui/Tag'
import { ClinicCard } from './ClinicCard'

export function ClinicMap({ area }: { area: Area }) {
  const { t } = useTranslation()
  const { items, error, isLoaded, hasMore, loadMore } = useClinicsOnMap(area)
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const selected = items.filter(clinic => selectedIds.includes(clinic.id))
  const note = hasMore
    ? t('clinics.nearestShown', { shown: items.length })
    : items.length === 0 && t(isLoaded ? 'clinics.emptyTitle' : 'common.loading')

  if (error && items.length === 0) return <ErrorState error={error} onRetry={loadMore} />
  return (
    <ClusterMap
      area={area}
      items={items}
      icon={Stethoscope}
      labelOf={clinic => clinic.name}
      selectedIds={selectedIds}
      onSelect={clinics => setSelectedIds(clinics.map(clinic => clinic.id))}
    >
      {selected.length > 0 ? (
        <ScrollView className="max-h-64" contentContainerClassName="px-4">
          {selected.map(clinic => (
            <ClinicCard key={clinic.id} clinic={clinic} />
          ))}
        </ScrollView>
      ) : (
        note && <Tag isPill tone="highlight" label={note} className="mb-4 self-center" />
      )}
    </ClusterMap>
  )
}
