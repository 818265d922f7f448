import { StyleSheet } from 'react-native'

import { listWeekdayInitials } from '../../domain/time/formatting'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

/** Hidden from screen readers, because each day's label names its weekday. */
export default function RowWeekdays(): React.ReactElement {
  return (
    <Row aria-hidden gap={0} style={styles.row}>
      {listWeekdayInitials().map((initial, index) => (
        <AppText
          align="center"
          color="textMuted"
          key={index}
          style={layoutStyles.grow}
          variant="label">
          {initial}
        </AppText>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingBottom: 5 } })
