import { StyleSheet, View } from 'react-native'

import { type Headcount, REPLY_STATUSES, type ReplyStatus } from '../../domain/responses/headcount'
import type { ColorName } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import Row from '../kit/Row'

const STATUS_COLORS: Record<ReplyStatus, ColorName> = {
  yes: 'success',
  maybe: 'accent',
  no: 'danger',
  noReply: 'surfaceMuted',
}

type Props = { householdCounts: Headcount['householdCounts'] }

/** Decorative: the figures below it state the same counts. */
export default function BarReplies(props: Props): React.ReactElement {
  const { householdCounts } = props
  const { colors } = useAppTheme()
  return (
    <Row aria-hidden gap={2}>
      {REPLY_STATUSES.filter((status) => householdCounts[status] > 0).map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { backgroundColor: colors[STATUS_COLORS[status]], flexGrow: householdCounts[status] },
          ]}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ segment: { borderRadius: 4, height: 8, minWidth: 8 } })
