import { View } from 'react-native'
import { Bone, Skeleton } from '../ui/Skeleton'

export const MessageBones = () => (
  <View className="flex-1 justify-end p-4">
    <Skeleton>
      <View className="gap-2">
        <Bone className="h-16 w-3/5 rounded-sheet" />
        <Bone className="h-12 w-1/2 self-end rounded-sheet" />
        <Bone className="h-20 w-2/3 rounded-sheet" />
      </View>
    </Skeleton>
  </View>
)
