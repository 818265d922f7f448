import Svg from 'react-native-svg'

type Props = { children: React.ReactNode }

/** Fills its parent with an illustration of 390 by 166 units, cropped at the top or the left. */
export default function ImageFrame(props: Props): React.ReactElement {
  return (
    <Svg
      aria-hidden
      height="100%"
      preserveAspectRatio="xMaxYMax slice"
      viewBox="0 0 390 166"
      width="100%">
      {props.children}
    </Svg>
  )
}
