import Svg, { Path } from 'react-native-svg'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'

export default function ImageLogo(): React.ReactElement {
  const { light, star } = ILLUSTRATION_COLORS
  return (
    <Svg aria-hidden height={68} viewBox="16 18 88 80" width={74}>
      <Path d="M60 32 98 92H22Z" fill={star} stroke={star} strokeLinejoin="round" strokeWidth={5} />
      <Path d="M60 52c3 16 9 30 19 42.5H41C51 82 57 68 60 52Z" fill={light} />
      <Path d="m91 21 2.6 7.4L101 31l-7.4 2.6L91 41l-2.6-7.4L81 31l7.4-2.6Z" fill={light} />
    </Svg>
  )
}
