import EyeOff from 'lucide-react-native/icons/eye-off'
import { useTranslation } from 'react-i18next'
import { Tag } from './Tag'

/** Marks something that only its author can still see. */
export function HiddenTag() {
  const { t } = useTranslation()
  return <Tag tone="warning" icon={EyeOff} label={t('common.hidden')} className="self-start" />
}
