import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useMemberCats } from '../../hooks/api/use-member-cats'
import { useCats } from '../../hooks/use-cats'
import type { OwnCat } from '../../lib/cats/records'
import { viewPhotos } from '../../store/overlays'
import { useMember } from '../../store/session'
import { Row, RowGroup } from '../ui/Row'
import { Section } from '../ui/Section'
import { CatSummary } from './CatSummary'

function CatRow({ cat }: { cat: OwnCat }) {
  const { photo } = cat
  const summary = <CatSummary cat={cat} isSmall />
  if (!photo) return <View className="p-3">{summary}</View>
  return (
    <Pressable
      role="button"
      onPress={() => viewPhotos([{ ...photo, alt: cat.name }])}
      className="p-3 active:bg-tint"
    >
      {summary}
    </Pressable>
  )
}

/** The cats on a profile. One's own come from the phone, so that they are never out of date. */
export function PublicCats({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const isOwn = useMember()?.id === memberId
  const own = useCats().filter(cat => cat.isPublic)
  const { items, error, hasMore, loadMore } = useMemberCats(memberId, { enabled: !isOwn })
  const cats = isOwn ? own : items
  if (cats.length === 0 && !error) return null

  return (
    <Section title={t('cats.onProfile')}>
      <RowGroup>
        {cats.map(cat => (
          <CatRow key={cat.id} cat={cat} />
        ))}
        {error ? (
          <Row label={t('common.retry')} detail={t('trouble.loadTitle')} onPress={loadMore} />
        ) : (
          hasMore && <Row label={t('common.showMore')} onPress={loadMore} />
        )}
      </RowGroup>
    </Section>
  )
}
