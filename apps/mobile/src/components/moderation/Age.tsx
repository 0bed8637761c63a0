import { useTimeAgo } from '../../hooks/use-time-ago'
import { Text } from '../ui/Text'

export const Age = ({ instant }: { instant: string }) => (
  <Text variant="small" color="muted">
    {useTimeAgo(instant)}
  </Text>
)
