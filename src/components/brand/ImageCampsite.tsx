import { Circle, Ellipse, Path } from 'react-native-svg'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import ImageFrame from './ImageFrame'

// Each star is [x, y, radius].
const HORIZON_STARS = [
  [22, 110, 1],
  [100, 108, 1.3],
  [226, 102, 1],
]
const UPPER_STARS = [
  [28, 22, 1],
  [84, 44, 1.2],
  [142, 14, 1],
  [196, 38, 1],
  [238, 12, 1.4],
  [268, 58, 1],
  [312, 30, 1.2],
  [362, 16, 1],
  [372, 62, 1.3],
  [222, 76, 1],
]
const TREES = [
  'M236 112l8.4 14.4h-3.7l7.6 12h-4.4l8.1 13.6h-31.9l8.1 -13.6h-4.4l7.6 -12h-3.7Z',
  'M256 96l11.3 19.4h-5l10.2 16.2h-5.9l10.9 18.4h-43.1l10.9 -18.4h-5.9l10.2 -16.2h-5Z',
  'M352 84l13 22.3h-5.7l11.7 18.6h-6.8l12.5 21.1h-49.5l12.5 -21.1h-6.8l11.7 -18.6h-5.7Z',
  'M378 72l16.4 28.1h-7.2l14.7 23.4h-8.5l15.7 26.5h-62.2l15.7 -26.5h-8.5l14.7 -23.4h-7.2Z',
]

/** The illustration's width divided by its height. */
export const CAMPSITE_ASPECT_RATIO = 390 / 166

const STARS = { all: [...HORIZON_STARS, ...UPPER_STARS], horizon: HORIZON_STARS, none: [] }

type Props = {
  /** Defaults to 'horizon'. A star behind text looks like punctuation. */
  stars?: keyof typeof STARS
}

/** Fills its parent from the bottom right. Its lower edge has the `ground` color. */
export default function ImageCampsite(props: Props): React.ReactElement {
  const { ground, light, mountain, star, tentFront, tentSide } = ILLUSTRATION_COLORS
  const stars = STARS[props.stars ?? 'horizon']
  return (
    <ImageFrame>
      {stars.map(([x, y, radius]) => (
        <Circle cx={x} cy={y} fill={star} key={x} opacity={0.5} r={radius} />
      ))}
      <Path d="M0 138 58 108l44 20 70-38 62 36 62-46 94 54v66H0Z" fill={mountain} />
      {TREES.map((outline) => (
        <Path d={outline} fill={ground} key={outline} />
      ))}
      <Path d="M0 162c70-16 130-4 200-10s120-14 190-6v54H0Z" fill={ground} />
      <Ellipse cx={304} cy={153} fill={light} opacity={0.22} rx={48} ry={6} />
      <Path d="m300 108 30 3 24 39-24 2Z" fill={tentSide} />
      <Path d="m300 108 30 44h-60Z" fill={tentFront} />
      <Path d="M300 120c2 12 7 23 14 32h-28c7-9 12-20 14-32Z" fill={light} />
    </ImageFrame>
  )
}
