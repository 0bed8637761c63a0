import { initialsOf, type MemberSummary } from '@whiskerhood/shared'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { avatarColors } from '../../theme/tokens'
import { Text } from './Text'

const sizes = {
  small: { side: 32, variant: 'captionStrong' },
  medium: { side: 40, variant: 'smallStrong' },
  large: { side: 72, variant: 'section' },
} as const

interface Props {
  member: Pick<MemberSummary, 'id' | 'displayName' | 'avatarUrl'>
  size?: keyof typeof sizes
}

export function Avatar({ member: { id, displayName, avatarUrl }, size = 'medium' }: Props) {
  const { side, variant } = sizes[size]
  const backgroundColor = avatarColors[parseInt(id.slice(0, 4), 16) % avatarColors.length]
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: side, height: side, backgroundColor }}
    >
      <Text variant={variant} color="on-highlight" allowFontScaling={false}>
        {initialsOf(displayName)}
      </Text>
      {avatarUrl && (
        <Image
          source={avatarUrl}
          recyclingKey={id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
