import type { StaticScreenProps } from '@react-navigation/native'
import type { Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { ListingFields } from '../../components/listings/form/ListingFields'
import { ListingBones } from '../../components/listings/ListingTile'
import { FormScreen } from '../../components/ui/FormScreen'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { useEditListing, useListingToEdit } from '../../hooks/api/use-own-listing'
import { useCheckedForm } from '../../hooks/use-form'
import { draftOf, listingFormSchema, toSendable } from '../../lib/listings/form'
import { currentAccount } from '../../store/session'

function Editor({ listing }: { listing: Listing }) {
  const { t } = useTranslation()
  const form = useCheckedForm(listingFormSchema, draftOf(listing))
  const editing = useEditListing()
  return (
    <FormScreen
      title={t('listingForm.editTitle')}
      form={form}
      onSave={checked => editing.run(toSendable(listing.id, checked))}
      onDiscard={() => void currentAccount().photos.release(form.getValues('photos'))}
    >
      <ListingFields form={form} />
    </FormScreen>
  )
}

export function EditListingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const query = useListingToEdit(route.params.id)
  if (query.data) return <Editor listing={query.data} />
  return (
    <Screen title={t('listingForm.editTitle')} isTask scrolls>
      <QueryView query={query} bones={<ListingBones />} />
    </Screen>
  )
}
