import { listingTitle, type ListingHead } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '../../hooks/use-language'
import { Text } from '../ui/Text'

/** Names the cat that a conversation is about. */
export function TopicLine({ topic }: { topic: ListingHead }) {
  const { t } = useTranslation()
  const name = listingTitle(topic, useLanguage())
  return (
    <Text variant="captionStrong" color="muted" numberOfLines={1}>
      {topic.name ? t('conversations.about', { name }) : name}
    </Text>
  )
}
