import { Card } from '../ui/Card'
import { Bone, PersonBones } from '../ui/Skeleton'

export const PostBones = () => (
  <Card className="mb-3 gap-2 px-4 pb-4 pt-2">
    <PersonBones />
    <Bone className="h-3.5 w-11/12 rounded-tag" />
    <Bone className="h-3.5 w-2/3 rounded-tag" />
    <Bone className="mt-1 h-44 rounded-control" />
  </Card>
)
