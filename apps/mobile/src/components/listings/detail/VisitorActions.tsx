import type { Listing } from '@whiskerhood/shared'
import { View } from 'react-native'
import { Button } from '../../ui/Button'
import { useContact } from './use-contact'

/** What someone else can do about an open listing. */
export function VisitorActions({ listing }: { listing: Listing }) {
  const { call, message } = useContact(listing)
  return (
    <View className="flex-row gap-2.5">
      <Button variant={call ? 'outline' : 'primary'} className="flex-auto" {...message} />
      {call && <Button className="flex-auto" {...call} />}
    </View>
  )
}
