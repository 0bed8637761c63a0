import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { CardBones } from '../../components/ui/CardBones'
import { EmptyState } from '../../components/ui/EmptyState'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Text } from '../../components/ui/Text'
import { useSuspension } from '../../hooks/api/use-moderation'
import { useFormat } from '../../hooks/use-format'
import { useIsSuspended } from '../../hooks/use-is-suspended'
import { openLink } from '../../lib/open-link'

function Explanation() {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <QueryView query={useSuspension()} bones={<CardBones />}>
      {({ reason, since, contactEmail }) => (
        <>
          <Text>{t('suspension.intro')}</Text>
          <Section title={t('moderation.reason')}>
            <Card className="gap-1 p-4">
              {reason && <Text selectable>{reason}</Text>}
              <Text variant="small" color="muted">
                {t('suspension.since', { date: format.date(since) })}
              </Text>
            </Card>
          </Section>
          <Section title={t('suspension.appealTitle')}>
            <Card className="gap-3 p-4">
              <Text selectable>{t('suspension.appeal', { email: contactEmail })}</Text>
              <Button
                icon={Mail}
                label={t('suspension.write')}
                onPress={() => openLink(`mailto:${contactEmail}`)}
              />
            </Card>
          </Section>
        </>
      )}
    </QueryView>
  )
}

export function SuspensionScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('suspension.title')} scrolls>
      {useIsSuspended() ? (
        <Explanation />
      ) : (
        <EmptyState title={t('suspension.endedTitle')} body={t('suspension.endedBody')} />
      )}
    </Screen>
  )
}
