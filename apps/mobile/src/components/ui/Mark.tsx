import Svg, { Path } from 'react-native-svg'
import { mark } from '../../theme/mark'
import { artwork } from '../../theme/tokens'

export const Mark = ({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
    <Path d={mark.head} fill={artwork.fur} />
    <Path d={mark.face} fill={artwork.features} />
  </Svg>
)
