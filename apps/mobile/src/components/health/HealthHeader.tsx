import { useNavigation } from '@react-navigation/native'
import { awaitingBooster } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAlertToggles } from '../../hooks/use-alert-toggles'
import { useBoostersDue, useEntries } from '../../hooks/use-cats'
import type { HealthEntry, OwnCat } from '../../lib/cats/records'
import { PushPermissionNotice } from '../alerts/PushPermissionNotice'
import { CatSummary } from '../cats/CatSummary'
import { UnsentTag } from '../cats/UnsentTag'
import { Segmented } from '../ui/Segmented'
import { BoosterNotice } from './BoosterNotice'
import { WeightCard } from './WeightCard'

const kinds = ['vaccination', 'weight', 'dailyLog'] as const

interface Props {
  cat: OwnCat
  kind: HealthEntry['kind']
  onChangeKind: (kind: HealthEntry['kind']) => void
}

/** All of Cat Health that stands above the entries. */
export function HealthHeader({ cat, kind, onChangeKind }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const boosters = useBoostersDue().filter(dose => dose.catId === cat.id)
  const doses = useEntries(cat.id, 'vaccination')
  const wantsReminders =
    useAlertToggles().isOn.vaccineReminders && awaitingBooster(doses).length > 0

  return (
    <View className="gap-3 pb-3">
      <CatSummary cat={cat}>
        <UnsentTag recordId={cat.id} />
      </CatSummary>
      {boosters.map(dose => (
        <BoosterNotice
          key={dose.id}
          dose={dose}
          onPress={() =>
            navigation.navigate('Vaccination', { catId: cat.id, vaccine: dose.vaccine })
          }
        />
      ))}
      <Segmented
        label={t('cats.health')}
        options={kinds}
        value={kind}
        labelOf={each => t(`${each}.tab`)}
        onChange={onChangeKind}
      />
      {kind === 'vaccination' && wantsReminders && <PushPermissionNotice />}
      {kind === 'weight' && <WeightCard catId={cat.id} />}
    </View>
  )
}
