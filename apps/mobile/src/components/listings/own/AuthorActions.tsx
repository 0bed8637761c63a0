import type { ListingHead } from '@whiskerhood/shared'
import { View } from 'react-native'
import { Button } from '../../ui/Button'
import { useAuthorActions } from './use-author-actions'

export function AuthorActions({ listing }: { listing: ListingHead }) {
  const { edit, succeed, listAgain, isBusy } = useAuthorActions(listing)
  if (listing.status !== 'open') return <Button variant="outline" isBusy={isBusy} {...listAgain} />
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button variant="outline" {...edit} />
      <Button className="grow" isBusy={isBusy} {...succeed} />
    </View>
  )
}
