import type { PropsWithChildren } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { changeFilters } from '../../../hooks/use-browsing'
import type { ListingFilters } from '../../../lib/listings/browsing'
import { Button } from '../../ui/Button'
import { Sheet } from '../../ui/Sheet'

interface Props<Typed extends FieldValues, Chosen> extends PropsWithChildren {
  title: string
  form: UseFormReturn<Typed, unknown, Chosen>
  cleared: NoInfer<Chosen>
  onClose: () => void
}

/** A form for some of the filters. */
export function FilterSheet<Typed extends FieldValues, Chosen extends Partial<ListingFilters>>(
  props: Props<Typed, Chosen>
) {
  const { title, form, cleared, onClose, children } = props
  const { t } = useTranslation()

  function apply(filters: Chosen) {
    changeFilters(filters)
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          label={t('listingFilters.clear')}
          onPress={() => apply(cleared)}
        />
        <Button
          className="grow"
          label={t('listingFilters.apply')}
          onPress={form.handleSubmit(apply)}
        />
      </View>
    </Sheet>
  )
}
