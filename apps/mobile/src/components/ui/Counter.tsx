import { countCharacters } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/use-format'
import { Text } from './Text'

const NEAR_LIMIT = 0.8

interface Props {
  text: string
  max: number
  /** Otherwise it appears only near the limit. */
  isAlwaysShown?: boolean
}

export function Counter({ text, max, isAlwaysShown }: Props) {
  const { t } = useTranslation()
  const { number } = useFormat()
  const used = countCharacters(text)
  if (!isAlwaysShown && used < max * NEAR_LIMIT) return null
  return (
    <Text variant="caption" color={used > max ? 'danger' : 'muted'} className="pt-1 text-right">
      {t('common.counter', { used: number(used), max: number(max) })}
    </Text>
  )
}
