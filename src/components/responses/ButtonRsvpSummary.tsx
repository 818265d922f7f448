import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { countPeople } from '../../domain/responses/rsvp'
import { joinDetails } from '../../domain/text'
import type { FamilyRsvp } from '../../generated/api'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TouchArea from '../kit/TouchArea'
import { ANSWER_STYLES } from './answerStyles'
import { formatParty } from './rsvpDisplay'
import TagUnsentRsvp from './TagUnsentRsvp'

type Props = { onPress: (rsvp: FamilyRsvp) => void; rsvp: FamilyRsvp }

/** The household's answer and counts, such as "Going · 1 adult, 2 scouts". */
export default function ButtonRsvpSummary(props: Props): React.ReactElement {
  const { onPress, rsvp } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const party = useIsNarrowScreen()
    ? t('responses.replies.personCount', { count: countPeople(rsvp) })
    : formatParty(rsvp)
  const summary = joinDetails(
    t(`responses.rsvp.summaries.${rsvp.answer}`),
    rsvp.answer !== 'no' && party,
  )
  return (
    <Row flexWrap gap={0} style={layoutStyles.shrink}>
      <TouchArea
        aria-label={t('responses.rsvp.changeLabel', { summary })}
        onPress={() => onPress(rsvp)}
        style={styles.button}>
        <Tag {...ANSWER_STYLES[rsvp.answer]} label={summary} />
        <Pencil color={colors.primary} size={16} />
      </TouchArea>
      <TagUnsentRsvp eventId={rsvp.eventId} />
    </Row>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 5,
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: 5,
    paddingVertical: 10,
  },
})
