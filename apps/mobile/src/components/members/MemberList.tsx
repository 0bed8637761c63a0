import type { MemberSummary } from '@whiskerhood/shared'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { PagedList } from '../ui/PagedList'
import { MemberLine } from './MemberLine'

interface Props<Member> {
  list: PagedQuery<Member>
  empty: ReactNode
  header?: ReactElement
  /** Takes the place of opening a profile. */
  onChoose?: (member: Member) => unknown
  renderEnd?: (member: Member) => ReactNode
}

export function MemberList<Member extends MemberSummary>(props: Props<Member>) {
  const { onChoose, renderEnd, ...list } = props
  return (
    <PagedList
      {...list}
      keyboardDismissMode="on-drag"
      renderItem={member => (
        <View className="py-2">
          <MemberLine member={member} onPress={onChoose && (() => onChoose(member))}>
            {renderEnd?.(member)}
          </MemberLine>
        </View>
      )}
    />
  )
}
