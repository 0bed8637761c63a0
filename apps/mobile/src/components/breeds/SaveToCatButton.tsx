import { breedNames, type Breed } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { editCat } from '../../hooks/cat-changes'
import { useLanguage } from '../../hooks/use-language'
import type { OwnCat } from '../../lib/cats/records'
import { showToast } from '../../store/overlays'
import { CatPicker } from '../cats/CatPicker'
import { Button } from '../ui/Button'

export function SaveToCatButton({ breed }: { breed: Breed }) {
  const { t } = useTranslation()
  const shownName = breedNames[breed][useLanguage()]
  const [isPicking, setIsPicking] = useState(false)

  async function saveTo(cat: OwnCat) {
    setIsPicking(false)
    // A known breed is stored under its English name, and shown in each reader's language.
    if (await editCat(cat, { breed: breedNames[breed].en })) {
      showToast(t('detector.saved', { name: cat.name, breed: shownName }))
    }
  }

  return (
    <>
      <Button label={t('detector.save')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <CatPicker
          title={t('detector.whichCat')}
          onPick={saveTo}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
