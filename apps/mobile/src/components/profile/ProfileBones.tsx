import { View } from 'react-native'
import { Card } from '../ui/Card'
import { Bone } from '../ui/Skeleton'

export const ProfileBones = () => (
  <Card className="mx-4 mt-3 gap-3 p-4">
    <View className="flex-row items-center gap-4">
      <Bone className="h-[72px] w-[72px] rounded-full" />
      <View className="flex-1 gap-2">
        <Bone className="h-5 w-3/5 rounded-tag" />
        <Bone className="h-3.5 w-2/5 rounded-tag" />
      </View>
    </View>
    <Bone className="h-14 rounded-control" />
    <Bone className="h-12 rounded-control" />
  </Card>
)
