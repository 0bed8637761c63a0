import Cat from 'lucide-react-native/icons/cat'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCats } from '../../../hooks/use-cats'
import type { OwnCat } from '../../../lib/cats/records'
import type { ListingForm } from '../../../lib/listings/form'
import { factsOfCat, photosOfCat } from '../../../lib/listings/from-cat'
import { showError } from '../../../store/overlays'
import { CatPicker } from '../../cats/CatPicker'
import { IconButton } from '../../ui/IconButton'
import { Row, RowGroup } from '../../ui/Row'

/** Links one of the member's cats, which fills in its facts and, if there is none yet, a photo. */
export function CatLink({ form }: { form: ListingForm }) {
  const { t } = useTranslation()
  const cats = useCats()
  const catId = useWatch({ control: form.control, name: 'catId' })
  const linked = cats.find(cat => cat.id === catId)
  const [isChoosing, setIsChoosing] = useState(false)
  if (cats.length === 0) return null

  async function link(cat: OwnCat) {
    setIsChoosing(false)
    form.setValues(factsOfCat(cat))
    if (form.getValues('photos').length > 0) return
    form.setValue('photos', await photosOfCat(cat), { shouldValidate: cat.photo !== null })
  }

  return (
    <>
      <RowGroup>
        {linked ? (
          <Row
            icon={Cat}
            label={linked.name}
            detail={t('listingForm.linkedCat')}
            end={
              <IconButton
                icon={X}
                color="muted"
                className="-mr-3"
                label={t('listingForm.unlinkCat', { name: linked.name })}
                onPress={() => form.setValue('catId', null)}
              />
            }
          />
        ) : (
          <Row icon={Cat} label={t('listingForm.chooseCat')} onPress={() => setIsChoosing(true)} />
        )}
      </RowGroup>
      {isChoosing && (
        <CatPicker
          title={t('listingForm.whichCat')}
          onPick={cat => link(cat).catch(showError)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
