import { useWindowDimensions } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useColors } from '../../hooks/use-theme'
import { artwork } from '../../theme/tokens'

const { fur, features, cream, gold, cardboard } = artwork

const stroke = (color: string, width: number) =>
  ({ fill: 'none', stroke: color, strokeWidth: width, strokeLinecap: 'round' }) as const

const Head = ({ at, isAsleep }: { at: string; isAsleep?: boolean }) => (
  <G transform={at}>
    <Path d="M-36-36q0-4 3-2l19 13h28l19-13q3-2 3 2V4c0 18-14 28-36 28S-36 22-36 4Z" fill={fur} />
    <Path d="M-30-28l10 7-10 6ZM30-28l-10 7 10 6Z" fill={cream} />
    {isAsleep ? (
      <Path d="M-21 1q6 6 12 0M9 1q6 6 12 0" {...stroke(features, 2.5)} />
    ) : (
      <Path d="M-14-4a4 4.5 0 1 0 .01 0ZM14-4a4 4.5 0 1 0 .01 0Z" fill={features} />
    )}
    <Path d="M-4.5 9h9L0 14.5Z" fill={features} />
  </G>
)

const scenes = {
  box: (
    <>
      <Head at="translate(80 68)" />
      <Path d="M30 94h100v44q0 6-6 6H36q-6 0-6-6Z" fill={cardboard} />
      <Path d="M30 92h50l-14 18H14ZM130 92H80l14 18h52Z" fill={gold} />
      <Path d="M58 85a8 8 0 1 0 .01 0ZM102 85a8 8 0 1 0 .01 0Z" fill={cream} />
    </>
  ),
  nap: (
    <>
      <Path d="M28 126h104" {...stroke(gold, 20)} />
      <Path d="M60 118V70q20-12 42-8c34 6 42 56 14 56Z" fill={fur} />
      <Head at="translate(58 88) rotate(-8) scale(.92)" isAsleep />
      <Path d="M122 112H98" {...stroke(cream, 12)} />
      <Path d="M98 36h10L98 48h10M116 24h7l-7 9h7" {...stroke(cardboard, 3)} />
    </>
  ),
  yarn: (
    <>
      <Path d="M36 136c0-34 10-56 30-56s30 22 30 56Z" fill={fur} />
      <Head at="translate(66 62) rotate(10) scale(.92)" />
      <Path d="M54 126a8 7 0 1 0 .01 0ZM78 126a8 7 0 1 0 .01 0Z" fill={cream} />
      <Circle cx={120} cy={119} r={20} fill={gold} />
      <Path
        d="M106 108q18 2 28 20M103 120q12 3 19 16M117 101q14 5 21 16M110 102c-8-22-40 14-68 6"
        {...stroke(cardboard, 2.5)}
      />
    </>
  ),
}

export type Scene = keyof typeof scenes

/** On a screen lower than this, a full drawing would push the action under it out of view. */
const SHORT_SCREEN = 680

/** The small picture of an empty or failed screen. */
export function Drawing({ scene }: { scene: Scene }) {
  const side = useWindowDimensions().height < SHORT_SCREEN ? 96 : 160
  return (
    <Svg width={side} height={side} viewBox="0 0 160 160" aria-hidden>
      <Circle cx={80} cy={80} r={80} fill={useColors().tint} />
      {scenes[scene]}
    </Svg>
  )
}
