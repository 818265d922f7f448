import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import Row from '../kit/Row'
import ButtonRsvpSummary from './ButtonRsvpSummary'
import InputAnswer from './InputAnswer'
import { useOwnRsvp } from './useOwnRsvp'

type Props = { eventId: string }

/** The content of a screen's footer: the household's answer, and the buttons that change it. */
export default function FooterRsvp(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { editRsvp, rsvp, saveAnswer } = useOwnRsvp(props.eventId)
  return (
    <Column flexGrow gap={0}>
      <Row style={styles.caption}>
        {rsvp ? (
          <ButtonRsvpSummary onPress={editRsvp} rsvp={rsvp} />
        ) : (
          <AppText style={styles.question} variant="itemTitle">
            {t('responses.rsvp.question')}
          </AppText>
        )}
      </Row>
      <InputAnswer onChange={saveAnswer} value={rsvp?.answer} />
    </Column>
  )
}

const styles = StyleSheet.create({
  // The caption's touch target takes up the footer's top padding.
  caption: { marginTop: -12, minHeight: MIN_TOUCH_TARGET },
  question: { paddingVertical: 8 },
})
