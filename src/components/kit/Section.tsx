import { View } from 'react-native'

import Column from './Column'
import SectionTitle from './SectionTitle'

type Props = React.ComponentProps<typeof SectionTitle> & { children: React.ReactNode }

export default function Section(props: Props): React.ReactElement {
  const { children, ...titleProps } = props
  return (
    <View>
      <SectionTitle {...titleProps} />
      <Column>{children}</Column>
    </View>
  )
}
