import type { Listing } from '@whiskerhood/shared'
import { View } from 'react-native'
import { useTimeAgo } from '../../../hooks/use-time-ago'
import { MemberLine } from '../../members/MemberLine'
import { Row, RowGroup } from '../../ui/Row'
import { useContact } from './use-contact'

export function AuthorCard({ listing }: { listing: Listing }) {
  const timeAgo = useTimeAgo(listing.createdAt)
  const { call } = useContact(listing)
  return (
    <RowGroup>
      <View className="px-3.5 py-2.5">
        <MemberLine member={listing.author} details={[timeAgo]} />
      </View>
      {call && listing.phone && <Row {...call} label={listing.phone} />}
    </RowGroup>
  )
}
