import { StyleSheet } from 'react-native'

import Column from '../kit/Column'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'

type Props = React.ComponentProps<typeof RowCheckbox> & { action: React.ReactNode }

/** A RowCheckbox with a separate control beside it. */
export default function RowOption(props: Props): React.ReactElement {
  const { action, ...checkboxProps } = props
  return (
    <Row gap={0} style={styles.row}>
      <Column flexGrow>
        <RowCheckbox {...checkboxProps} />
      </Column>
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: 4 } })
