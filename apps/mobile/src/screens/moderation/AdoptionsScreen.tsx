import type { Adoption } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { ListingCardLink } from '../../components/listings/ListingCardLink'
import { MemberLine } from '../../components/members/MemberLine'
import { Verdict } from '../../components/moderation/Verdict'
import { Card } from '../../components/ui/Card'
import { CardBones } from '../../components/ui/CardBones'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useAdoptions, useDecideAdoption } from '../../hooks/api/use-adoptions'
import { useTimeAgo } from '../../hooks/use-time-ago'

function AdoptionCard({ adoption: { id, listing, author, adoptedAt } }: { adoption: Adoption }) {
  const decision = useDecideAdoption(id)
  return (
    <Card role="article" className="mb-3 gap-2.5 p-3.5">
      <MemberLine member={author} details={[useTimeAgo(adoptedAt)]} />
      <ListingCardLink listing={listing} />
      <Verdict key={id} subjectId={id} topic="adoptions" onDecide={decision.run} />
    </Card>
  )
}

export function AdoptionsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('adoptions.title')}>
      <PagedList
        list={useAdoptions()}
        bones={<CardBones />}
        renderItem={adoption => <AdoptionCard adoption={adoption} />}
        empty={
          <EmptyState
            scene="nap"
            title={t('adoptions.emptyTitle')}
            body={t('adoptions.emptyBody')}
          />
        }
      />
    </Screen>
  )
}
