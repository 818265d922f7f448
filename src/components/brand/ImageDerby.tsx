import { Circle, G, Path, Rect } from 'react-native-svg'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import ImageFrame from './ImageFrame'

const FLAG_COLUMN_COUNT = 4
const FLAG_ROW_COUNT = 3
const FLAG_CELL_SIZE = 7

/** A derby's illustration, for HeroIllustrated. */
export default function ImageDerby(): React.ReactElement {
  const { ground, light, mountain, pennant, tentFront, tentSide } = ILLUSTRATION_COLORS
  return (
    <ImageFrame>
      <Path d="M0 70c110 0 150 80 280 80h110v50H0Z" fill={mountain} />
      <Path d="M0 156h390v44H0Z" fill={ground} />
      <Path
        d="M228 145.5c16 3 33 4.5 52 4.5h110"
        fill="none"
        stroke={pennant}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Path d="M351 90v60" stroke={tentSide} strokeLinecap="round" strokeWidth={3} />
      {Array.from({ length: FLAG_COLUMN_COUNT * FLAG_ROW_COUNT }, (_value, index) =>
        renderFlagCell(index),
      )}
      {renderCar(tentFront, 'translate(262 148) rotate(3)')}
      {renderCar(light, 'translate(319 148.5)')}
    </ImageFrame>
  )
}

function renderFlagCell(index: number): React.ReactElement {
  const column = index % FLAG_COLUMN_COUNT
  const row = Math.floor(index / FLAG_COLUMN_COUNT)
  return (
    <Rect
      fill={ILLUSTRATION_COLORS[(column + row) % 2 === 0 ? 'tentFront' : 'wheel']}
      height={FLAG_CELL_SIZE}
      key={index}
      width={FLAG_CELL_SIZE}
      x={352 + column * FLAG_CELL_SIZE}
      y={92 + row * FLAG_CELL_SIZE}
    />
  )
}

function renderCar(color: string, transform: string): React.ReactElement {
  const { mountain, tentSide, wheel } = ILLUSTRATION_COLORS
  return (
    <G transform={transform}>
      <Path d="M-24-7v-11l13-2 35 9v4Z" fill={color} />
      <Circle cx={-7} cy={-13} fill={mountain} r={3.5} />
      {[-16, 16].map((x) => (
        <Circle cx={x} cy={-6} fill={tentSide} key={x} r={4} stroke={wheel} strokeWidth={4} />
      ))}
    </G>
  )
}
