import { Path } from 'react-native-svg'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import ImageFrame from './ImageFrame'

const TREE = 'M0-40l8.4 14.4h-3.7l7.6 12h-4.4l8.1 13.6h-32l8.1-13.6h-4.4l7.6-12h-3.7Z'

/** A den's illustration, for HeroIllustrated. */
export default function ImageSignpost(): React.ReactElement {
  const { ground, light, mountain, tentFront, tentSide, trail } = ILLUSTRATION_COLORS
  return (
    <ImageFrame>
      <Path d="M0 138 58 108l44 20 70-38 62 36 62-46 94 54v66H0Z" fill={mountain} />
      <Path d={TREE} fill={ground} transform="translate(250 156) scale(1.2)" />
      <Path d={TREE} fill={ground} transform="translate(372 152) scale(1.8)" />
      <Path d="M0 162c70-16 130-4 200-10s120-14 190-6v54H0Z" fill={ground} />
      <Path d="M196 200c40-22 86-24 100-52h14c-4 26-26 36-44 52Z" fill={trail} />
      <Path d="M330 96v56" stroke={tentSide} strokeLinecap="round" strokeWidth={5} />
      <Path d="M310 101h38l9 8-9 8h-38Z" fill={light} />
      <Path d="M348 122h-36l-9 7 9 7h36Z" fill={tentFront} />
    </ImageFrame>
  )
}
