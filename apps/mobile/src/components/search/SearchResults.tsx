import { useTranslation } from 'react-i18next'
import { useMemberSearch, usePostSearch } from '../../hooks/api/use-search'
import { MemberList } from '../members/MemberList'
import { PostList } from '../posts/PostList'
import { EmptyState } from '../ui/EmptyState'

export function NoResults({ kind }: { kind: 'members' | 'posts' }) {
  const { t } = useTranslation()
  return <EmptyState scene="yarn" title={t('search.noResults')} body={t(`search.${kind}.advice`)} />
}

export const MemberResults = ({ typed }: { typed: string }) => (
  <MemberList list={useMemberSearch(typed)} empty={<NoResults kind="members" />} />
)

export const PostResults = ({ typed }: { typed: string }) => (
  <PostList
    list={usePostSearch(typed)}
    keyboardDismissMode="on-drag"
    empty={<NoResults kind="posts" />}
  />
)
