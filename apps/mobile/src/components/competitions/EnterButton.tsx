import { useNavigation } from '@react-navigation/native'
import type { CompetitionDetail } from '@whiskerhood/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnsentEntries } from '../../hooks/api/use-entries'
import { CatPicker } from '../cats/CatPicker'
import { Button } from '../ui/Button'

export function EnterButton({ competition }: { competition: CompetitionDetail }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isPicking, setIsPicking] = useState(false)
  const { id, enteredCatIds } = competition
  const takenIds = [...enteredCatIds, ...useUnsentEntries(id).map(({ payload }) => payload.catId)]

  return (
    <>
      <Button icon={Plus} label={t('entries.enter')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <CatPicker
          title={t('entries.whichCat')}
          isTaken={cat => takenIds.includes(cat.id)}
          onPick={cat => {
            setIsPicking(false)
            navigation.navigate('EnterCompetition', { competitionId: id, cat })
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
