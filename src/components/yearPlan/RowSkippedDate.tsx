import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatDate } from '../../domain/time/formatting'
import type { Slot } from '../../domain/yearPlan/slots'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

type Props = { onMeet: () => void; slot: Slot }

export default function RowSkippedDate(props: Props): React.ReactElement {
  const { onMeet, slot } = props
  const { skipReason } = slot
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const { colors } = useAppTheme()
  const date = formatDate(slot.date, 'monthDay')
  const reason =
    skipReason &&
    ('holiday' in skipReason ? t(`yearPlan.holidays.${skipReason.holiday}`) : skipReason.label)
  return (
    <Row flexWrap={hasLargeText} gap={10} style={styles.row}>
      <CalendarOff color={colors.textMuted} size={18} />
      <AppText
        color="textMuted"
        style={hasLargeText ? styles.wideText : layoutStyles.grow}
        variant="detail">
        {reason
          ? t('yearPlan.skipped.withReason', { date, reason })
          : t('yearPlan.skipped.byLeader', { date })}
      </AppText>
      <ButtonLink
        accessibilityLabel={t('yearPlan.skipped.meetOn', { date })}
        label={t('yearPlan.skipped.meet')}
        onPress={onMeet}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 2 },
  wideText: { width: '85%' },
})
