import type { StaticScreenProps } from '@react-navigation/native'
import type { Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { ListingFields } from '../../components/listings/form/ListingFields'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { FormScreen } from '../../components/ui/FormScreen'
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
  return (
    <EditorLoader title={t('listingForm.editTitle')} query={useListingToEdit(route.params.id)}>
      {listing => <Editor listing={listing} />}
    </EditorLoader>
  )
}
