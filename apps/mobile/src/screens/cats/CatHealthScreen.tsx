import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AbsentCat } from '../../components/cats/AbsentCat'
import { CatMenuButton } from '../../components/cats/CatMenuButton'
import { EntryRow } from '../../components/health/EntryRow'
import { HealthHeader } from '../../components/health/HealthHeader'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useCat, useEntries, useRecordList, useToday } from '../../hooks/use-cats'
import type { HealthEntry } from '../../lib/cats/records'

const editors = { vaccination: 'Vaccination', weight: 'Weight', dailyLog: 'DailyLog' } as const
const emptyScenes = { vaccination: 'yarn', weight: 'box', dailyLog: 'nap' } as const

export function CatHealthScreen({ route }: StaticScreenProps<{ id: string }>) {
  const catId = route.params.id
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const [kind, setKind] = useState<HealthEntry['kind']>('vaccination')
  const cat = useCat(catId)
  const list = useRecordList(useEntries(catId, kind))
  if (!cat) return <AbsentCat />

  function edit(entry: HealthEntry) {
    if (entry.kind === 'vaccination') navigation.navigate('Vaccination', { catId, entry })
    else if (entry.kind === 'weight') navigation.navigate('Weight', { catId, entry })
    else navigation.navigate('DailyLog', { catId, entry })
  }

  const todaysLog = list.items.find(entry => entry.kind === 'dailyLog' && entry.day === today)
  const mainAction = todaysLog
    ? { icon: Pencil, label: t('dailyLog.editToday'), onPress: () => edit(todaysLog) }
    : {
        icon: Plus,
        label: t(`${kind}.add`),
        onPress: () => navigation.navigate(editors[kind], { catId }),
      }

  return (
    <Screen
      title={cat.name}
      footer={<Button {...mainAction} />}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('cats.edit')}
            onPress={() => navigation.navigate('CatEditor', { id: catId })}
          />
          <CatMenuButton cat={cat} />
        </>
      }
    >
      <PagedList
        list={list}
        getItemType={entry => entry.kind}
        header={<HealthHeader cat={cat} kind={kind} onChangeKind={setKind} />}
        empty={
          <EmptyState
            scene={emptyScenes[kind]}
            title={t(`${kind}.emptyTitle`)}
            body={t(`${kind}.emptyBody`)}
          />
        }
        renderItem={(entry, index) => (
          <EntryRow
            entry={entry}
            isFirst={index === 0}
            isLast={index === list.items.length - 1}
            onPress={() => edit(entry)}
          />
        )}
      />
    </Screen>
  )
}
