import type { Listing } from '@whiskerhood/shared'
import { View } from 'react-native'
import { useReportSighting } from '../../sightings/use-report-sighting'
import { Button } from '../../ui/Button'
import { useContact } from './use-contact'

/** What someone else can do about an open listing. */
export function VisitorActions({ listing }: { listing: Listing }) {
  const { call, message } = useContact(listing)
  const report = useReportSighting(listing.id)
  const actions = [message, call, listing.kind === 'missing' && report].filter(
    each => each !== false
  )
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {actions.map(action => (
        <Button
          key={action.label}
          variant={action === actions.at(-1) ? 'primary' : 'outline'}
          className="flex-auto"
          {...action}
        />
      ))}
    </View>
  )
}
