import { clinicSorts, snapToGrid, type ClinicSort, type RadiusKm } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ClinicList } from '../../components/clinics/ClinicList'
import { ClinicMap } from '../../components/clinics/ClinicMap'
import { MapToggle } from '../../components/places/MapToggle'
import { PlaceChip } from '../../components/places/PlaceChip'
import { PlaceGate } from '../../components/places/PlaceGate'
import { RadiusChip } from '../../components/places/RadiusChip'
import { Segmented } from '../../components/ui/Segmented'
import { TabScreen } from '../../components/ui/TabScreen'

export function ClinicsScreen() {
  const { t } = useTranslation()
  const [showsMap, setShowsMap] = useState(false)
  const [sort, setSort] = useState<ClinicSort>('distance')
  const [radiusKm, setRadiusKm] = useState<RadiusKm>(25)

  return (
    <TabScreen
      title={t('clinics.title')}
      actions={<MapToggle showsMap={showsMap} onChange={setShowsMap} />}
    >
      <PlaceGate why={t('clinics.whyPlace')}>
        {place => {
          const area = { ...snapToGrid(place), radiusKm }
          return (
            <>
              <View className={showsMap ? 'px-4 py-1' : 'gap-1 px-4 pt-3'}>
                {!showsMap && (
                  <Segmented
                    label={t('clinics.sort')}
                    options={clinicSorts}
                    value={sort}
                    labelOf={each => t(`clinics.sorts.${each}`)}
                    onChange={setSort}
                  />
                )}
                <View className="flex-row flex-wrap gap-x-2">
                  <PlaceChip />
                  <RadiusChip value={radiusKm} onChange={setRadiusKm} />
                </View>
              </View>
              {showsMap ? (
                <ClinicMap area={area} />
              ) : (
                <ClinicList key={sort} area={area} sort={sort} />
              )}
            </>
          )
        }}
      </PlaceGate>
    </TabScreen>
  )
}
