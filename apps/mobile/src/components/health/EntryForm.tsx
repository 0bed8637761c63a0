import type { ComponentProps } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { deleteRecord } from '../../hooks/cat-changes'
import { useCat } from '../../hooks/use-cats'
import type { HealthEntry } from '../../lib/cats/records'
import { confirm, showToast } from '../../store/overlays'
import { AbsentCat } from '../cats/AbsentCat'
import { CatSummary } from '../cats/CatSummary'
import { FormScreen } from '../ui/FormScreen'

export type EntryParams<Entry = HealthEntry> = {
  catId: string
  /** The entry as it was when the form opened. Without one, the form adds an entry. */
  entry?: Entry
}

type Props<Typed extends FieldValues, Checked> = EntryParams &
  Pick<ComponentProps<typeof FormScreen<Typed, Checked>>, 'form' | 'onSave' | 'children'> & {
    kind: HealthEntry['kind']
  }

/** The frame of the three kinds of entry. It names the cat, since at the vet they are easily mixed up. */
export function EntryForm<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { kind, catId, entry, form, onSave, children } = props
  const { t } = useTranslation()
  const cat = useCat(catId)
  if (!cat) return <AbsentCat />

  async function remove(unwanted: HealthEntry): Promise<boolean> {
    const isSure = await confirm({
      title: t(`${kind}.deleteTitle`),
      body: t(`${kind}.deleteBody`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isSure || !(await deleteRecord(unwanted))) return false
    showToast(t(`${kind}.deleted`))
    return true
  }

  return (
    <FormScreen
      title={t(entry ? `${kind}.edit` : `${kind}.add`)}
      form={form}
      onSave={onSave}
      onDelete={entry && (() => remove(entry))}
    >
      <CatSummary cat={cat} isSmall />
      {children}
    </FormScreen>
  )
}
