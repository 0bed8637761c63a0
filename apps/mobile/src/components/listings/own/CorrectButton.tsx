import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../hooks/api/use-action'
import { useReopenRefused } from '../../../hooks/use-listing-drafts'
import { useQueued } from '../../../hooks/use-outbox'
import { Button } from '../../ui/Button'

/** Takes a listing that the server refused back to the form. */
export function CorrectButton({ id }: { id: string }) {
  const { t } = useTranslation()
  const [refused] = useQueued('listing', listing => listing.id === id)
  const reopening = useAction(useReopenRefused())
  return (
    <Button
      icon={Pencil}
      label={t('common.edit')}
      isBusy={reopening.isBusy}
      onPress={() => refused && reopening.run(refused)}
    />
  )
}
