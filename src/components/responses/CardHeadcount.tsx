import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { type Headcount, REPLY_STATUSES } from '../../domain/responses/headcount'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useAppSelector } from '../../redux/hooks'
import { selectRemindableCount } from '../../redux/responses/responseSelectors'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import ButtonRemindFamilies from '../notifications/ButtonRemindFamilies'
import BarReplies from './BarReplies'
import { formatParty } from './rsvpDisplay'

type Props = { eventId: string; headcount: Headcount; isOpen: boolean }

export default function CardHeadcount(props: Props): React.ReactElement {
  const { eventId, headcount, isOpen } = props
  const { householdCounts, total } = headcount
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const remindableCount = useAppSelector((state) => selectRemindableCount(state, eventId))
  return (
    <Card isRaised>
      <TouchArea
        accessibilityHint={t('responses.headcount.hint')}
        onPress={() => navigation.navigate('EventReplies', { eventId })}
        style={styles.summary}>
        <Row gap={2}>
          <Row flexWrap gap={0} justifyContent="space-between" style={styles.totals}>
            <AppText variant="itemTitle">
              <AppText variant="display">{`${total} `}</AppText>
              {t(isOpen ? 'responses.headcount.coming' : 'responses.headcount.saidYes', {
                count: total,
              })}
            </AppText>
            <AppText color="textMuted" style={layoutStyles.shrink} variant="detail">
              {preventValueBreaks(formatParty(headcount))}
            </AppText>
          </Row>
          <ChevronRight color={colors.textMuted} size={20} />
        </Row>
        <BarReplies householdCounts={householdCounts} />
      </TouchArea>
      <Row flexWrap={hasLargeText} gap={0} style={styles.statuses}>
        {REPLY_STATUSES.map((status) => (
          <TouchArea
            key={status}
            onPress={() => navigation.navigate('EventReplies', { eventId, status })}
            style={hasLargeText ? styles.largeTextStatus : styles.status}>
            <AppText align="center" variant="title">
              {householdCounts[status]}
            </AppText>
            <AppText align="center" color="textMuted" variant="label">
              {t(`responses.statuses.${status}`)}
            </AppText>
          </TouchArea>
        ))}
      </Row>
      {isOpen && remindableCount > 0 && (
        <ButtonRemindFamilies eventId={eventId} householdCount={remindableCount} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  largeTextStatus: { paddingVertical: 4, width: '50%' },
  status: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  statuses: { alignItems: 'flex-start', marginVertical: -2 },
  summary: { gap: 10 },
  totals: { alignItems: 'baseline', columnGap: 8, flex: 1 },
})
