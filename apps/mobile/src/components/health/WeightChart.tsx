import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg'
import { useFormat } from '../../hooks/use-format'
import { useColors } from '../../hooks/use-theme'
import type { plotWeights } from '../../lib/cats/weight-chart'

const HEIGHT = 156
const [TOP, BOTTOM, LEFT, RIGHT_MARGIN] = [10, 130, 38, 8]

/** Up to this many days, two of the labels could fall in one month. */
const SHORT_SPAN = 100

export function WeightChart({ plot }: { plot: ReturnType<typeof plotWeights> }) {
  const { t } = useTranslation()
  const format = useFormat()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const { spanInDays, points, gridLines, dayLabels } = plot

  const across = (x: number) => LEFT + x * (width - LEFT - RIGHT_MARGIN)
  const down = (y: number) => BOTTOM - y * (BOTTOM - TOP)
  const line = points.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ')
  const longSpanLabel = spanInDays < 365 ? format.monthOfDay : format.monthAndYearOfDay
  const labelOf = spanInDays <= SHORT_SPAN ? format.dayAndMonth : longSpanLabel

  return (
    <View
      accessible
      role="img"
      aria-label={t('weight.chart', { count: points.length })}
      style={{ height: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} aria-hidden>
        <G fill={colors.muted} fontFamily="Inter_400Regular" fontSize={11}>
          {gridLines.map(({ y, grams }) => (
            <Fragment key={grams}>
              <Line x1={LEFT - 6} x2={width} y1={down(y)} y2={down(y)} stroke={colors.divider} />
              <Text transform={`translate(0 ${down(y) + 4})`}>{format.decimal(grams / 1000)}</Text>
            </Fragment>
          ))}
          {dayLabels.map(({ x, day }) => (
            <Text
              key={day}
              transform={`translate(${x === 1 ? width : across(x)} ${HEIGHT - 5})`}
              textAnchor={x === 1 ? 'end' : 'middle'}
            >
              {labelOf(day)}
            </Text>
          ))}
        </G>
        {spanInDays > 0 && (
          <Polygon
            points={`${across(0)},${BOTTOM} ${line} ${across(1)},${BOTTOM}`}
            fill={colors.primary}
            fillOpacity={0.14}
          />
        )}
        <G stroke={colors.primary} strokeWidth={2}>
          <Polyline points={line} fill="none" strokeWidth={2.5} strokeLinejoin="round" />
          {points.map(({ x, y }, index) => (
            <Circle key={index} cx={across(x)} cy={down(y)} r={3.5} fill={colors.card} />
          ))}
        </G>
      </Svg>
    </View>
  )
}
