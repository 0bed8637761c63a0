import KeyRound from 'lucide-react-native/icons/key-round'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { Row } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../../hooks/api/use-passkeys'
import { useFormat } from '../../hooks/use-format'

export function PasskeysScreen() {
  const { t } = useTranslation()
  const format = useFormat()
  const passkeys = usePasskeys()
  const add = useAddPasskey()
  const remove = useRemovePasskey()

  return (
    <Screen
      title={t('passkeys.title')}
      footer={
        <Button icon={Plus} label={t('passkeys.add')} isBusy={add.isBusy} onPress={add.run} />
      }
    >
      <PagedList
        list={passkeys}
        empty={
          <EmptyState scene="nap" title={t('passkeys.emptyTitle')} body={t('passkeys.emptyBody')} />
        }
        renderItem={({ id, name, createdAt, lastUsedAt }) => (
          <Card className="mb-3">
            <Row
              icon={KeyRound}
              label={name}
              detail={t(lastUsedAt ? 'passkeys.lastUsedOn' : 'passkeys.addedOn', {
                date: format.date(lastUsedAt ?? createdAt),
              })}
              end={
                <IconButton
                  icon={Trash}
                  color="danger"
                  label={t('passkeys.removeNamed', { name })}
                  onPress={() => remove.run(id)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  )
}
