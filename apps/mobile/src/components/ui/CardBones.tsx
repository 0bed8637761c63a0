import { clsx } from 'clsx'
import { Card } from './Card'
import { Bone } from './Skeleton'

/** The bones of a card with a title and a few facts. */
export const CardBones = ({ isAlone }: { isAlone?: boolean }) => (
  <Card className={clsx('gap-3 p-4', isAlone ? 'm-4' : 'mb-3')}>
    <Bone className="h-5 w-3/5 rounded-tag" />
    <Bone className="h-3.5 w-2/5 rounded-tag" />
    <Bone className="h-3.5 w-4/5 rounded-tag" />
  </Card>
)
