import { View, type ViewProps } from 'react-native'

import { layoutStyles } from './layoutStyles'

type Props = ViewProps & { gap?: number; grows?: boolean }

export default function Column(props: Props): React.ReactElement {
  const { gap = 12, grows = false, style, ...viewProps } = props
  return <View {...viewProps} style={[{ gap }, grows && layoutStyles.grow, style]} />
}
