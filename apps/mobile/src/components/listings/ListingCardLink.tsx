import { StackActions, useNavigation } from '@react-navigation/native'
import type { ComponentProps } from 'react'
import type { ShownCard } from '../../lib/listings/card'
import { Card } from '../ui/Card'
import { ListingLine } from './ListingLine'

interface Props extends Pick<ComponentProps<typeof ListingLine>, 'details' | 'children'> {
  listing: ShownCard
  className?: string
}

/** A listing inside something else, such as a post or a conversation. */
export function ListingCardLink({ className, ...line }: Props) {
  const navigation = useNavigation()
  // Pushed, since one listing can lead to another and Back must return to the first.
  const open = () => navigation.dispatch(StackActions.push('Listing', { id: line.listing.id }))
  return (
    <Card className={className}>
      <ListingLine {...line} onPress={open} />
    </Card>
  )
}
