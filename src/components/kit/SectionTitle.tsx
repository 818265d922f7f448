import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from './AppText'
import { preventValueBreaks } from './preventValueBreaks'
import Row from './Row'

type Props = {
  /** Usually a ButtonLink. */
  action?: React.ReactNode
  title: string
  /** `overline` is the small uppercase heading of a list group. */
  variant?: 'overline' | 'title'
}

/** A heading that carries its own spacing: put its content directly below, with no gap. */
export default function SectionTitle(props: Props): React.ReactElement {
  const { action, title, variant = 'title' } = props
  const hasLargeText = useHasLargeText()
  return (
    <Row flexWrap={hasLargeText} justifyContent="space-between" rowGap={0} style={styles.row}>
      <AppText
        color={variant === 'title' ? 'text' : 'textMuted'}
        role="heading"
        style={styles.title}
        variant={variant}>
        {preventValueBreaks(title)}
      </AppText>
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET },
  title: { flexShrink: 1, paddingVertical: 8 },
})
