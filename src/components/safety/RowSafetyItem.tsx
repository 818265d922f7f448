import { StyleSheet } from 'react-native'

import type { SafetyItem } from '../../domain/safety/safetyReference'
import { FONTS } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import BadgeStepNumber from '../kit/BadgeStepNumber'
import Column from '../kit/Column'
import Row from '../kit/Row'
import ButtonCall from './ButtonCall'

type Props = { item: SafetyItem; stepNumber?: number }

/** A step or a rule. Unlike RowItem, it never truncates its text. */
export default function RowSafetyItem(props: Props): React.ReactElement {
  const { item, stepNumber } = props
  return (
    <Column style={styles.container}>
      <Row accessible gap={12} style={styles.row}>
        {stepNumber !== undefined && (
          <BadgeStepNumber
            backgroundColor="primary"
            color="onPrimary"
            minSize={28}
            stepNumber={stepNumber}
          />
        )}
        <Column flexGrow gap={2}>
          <AppText style={styles.text} variant="script">
            {item.text}
          </AppText>
          {item.detail !== undefined && <AppText>{item.detail}</AppText>}
        </Column>
      </Row>
      {item.phoneId && <ButtonCall phoneId={item.phoneId} />}
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingVertical: 11 },
  row: { alignItems: 'flex-start' },
  text: { fontFamily: FONTS.medium },
})
