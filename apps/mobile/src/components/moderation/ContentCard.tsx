import type { ReportedContent } from '@whiskerhood/shared'
import { PhotoGrid } from '../photos/PhotoGrid'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

/** The most that one grid holds. A listing can have more. */
const GRID_SIZE = 4

/** Reported words and photos. Links stay plain text, since they may be the scam. */
export const ContentCard = ({ content: { text, photos } }: { content: ReportedContent }) => (
  <Card role="article" className="gap-2.5 p-3.5">
    {text ? <Text selectable>{text}</Text> : null}
    <PhotoGrid photos={photos.slice(0, GRID_SIZE)} />
    <PhotoGrid photos={photos.slice(GRID_SIZE)} />
  </Card>
)
