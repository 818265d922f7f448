import { Circle, Ellipse, Path } from 'react-native-svg'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import ImageFrame from './ImageFrame'

const PENNANTS = [
  'M236 75.2L249.2 78.4 239.5 89.4Z',
  'M256.3 79.8L269.5 81.9 260.9 93.7Z',
  'M276.6 82.7L289.7 83.5 282.3 96Z',
  'M296.8 83.6L310 83.2 303.8 96.4Z',
  'M317 82.7L330.2 81 325.2 94.8Z',
  'M337.3 79.8L350.5 77 346.6 91.1Z',
  'M357.6 75.2L370.7 71.1 368 85.6Z',
  'M377.8 68.6L391 63.3 389.2 78Z',
]

/** A celebration's illustration, for HeroIllustrated. */
export default function ImageMedal(): React.ReactElement {
  const { ground, light, mountain, pennant, tentFront, tentSide } = ILLUSTRATION_COLORS
  const pennantColors = [light, tentFront, pennant]
  return (
    <ImageFrame>
      <Path d="M190 156 290 40h40l60 70v46Z" fill={mountain} />
      <Path d="M0 156h390v44H0Z" fill={ground} />
      <Path d="M232 74Q313 98 394 62" fill="none" opacity={0.6} stroke={tentSide} />
      {PENNANTS.map((outline, index) => (
        <Path d={outline} fill={pennantColors[index % pennantColors.length]} key={outline} />
      ))}
      <Ellipse cx={316} cy={156} fill={light} opacity={0.22} rx={50} ry={6} />
      <Path d="m305 132-9 24 11-4 6 5 4-21Zm22 0 9 24-11-4-6 5-4-21Z" fill={tentSide} />
      <Circle cx={316} cy={122} fill={light} r={18} />
      <Path
        d="m316 110 3.5 8 8.5.8-6.5 5.7 2 8.5-7.5-4.5-7.5 4.5 2-8.5-6.5-5.7 8.5-.8Z"
        fill={mountain}
      />
    </ImageFrame>
  )
}
