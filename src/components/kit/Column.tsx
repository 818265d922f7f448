import { View, type ViewProps } from 'react-native'

import { layoutStyles } from './layoutStyles'

type Props = ViewProps & { gap?: number; flexGrow?: boolean }

export default function Column(props: Props): React.ReactElement {
  const { gap = 12, flexGrow = false, style, ...viewProps } = props
  return <View {...viewProps} style={[{ gap }, flexGrow && layoutStyles.grow, style]} />
}
