import { StackActions, useNavigation } from '@react-navigation/native'
import type { Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../hooks/use-format'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'

export function EndedNotice({ listing }: { listing: Listing }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { status, endedAt, relistedAsId } = listing
  if (status === 'open' || !endedAt) return null

  return (
    <Notice
      tone={status === 'closed' ? 'neutral' : 'success'}
      text={t(`listings.ended.${status}`, { date: format.date(endedAt) })}
    >
      {relistedAsId && (
        <Button
          isCompact
          variant="link"
          label={t('listings.seeRelisting')}
          onPress={() => navigation.dispatch(StackActions.push('Listing', { id: relistedAsId }))}
        />
      )}
    </Notice>
  )
}
