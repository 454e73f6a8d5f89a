import type { ReactNode } from 'react'
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

const Arc = Animated.createAnimatedComponent(Circle)

type Props = {
  size: number
  stroke: number
  fraction: DerivedValue<number>
  color: string
  track?: string
}

/** An arc that runs clockwise from the top. Rings in one parent lie over each other. */
export function Ring({ size, stroke, fraction, color, track }: Props): ReactNode {
  const centre = size / 2
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  }
  const length = 2 * Math.PI * circle.r
  const drawn = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
  }))
  return (
    <Svg
      width={size}
      height={size}
      style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}
    >
      {track && <Circle {...circle} stroke={track} />}
      <Arc
        {...circle}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[length, length]}
        animatedProps={drawn}
      />
    </Svg>
  )
}
