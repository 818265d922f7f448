import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { ChecklistStep } from '../../domain/preparation/checklist'
import { formatDate } from '../../domain/time/formatting'
import { addDays } from '../../domain/time/localTime'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'
import ButtonSendStep from './ButtonSendStep'

type Props = {
  meeting: ResolvedMeeting
  onChange: (isChecked: boolean) => void
  step: ChecklistStep
}

export default function RowStep(props: Props): React.ReactElement {
  const { meeting, onChange } = props
  const { daysAhead, isChecked, isForFamilies, text } = props.step
  const { t } = useTranslation()
  const deadline =
    daysAhead === 0
      ? t('preparation.daysAhead', { count: 0 })
      : t('preparation.dueBy', { date: formatDate(addDays(meeting.date, -daysAhead)) })
  const checkboxProps = { detail: deadline, isChecked, onChange }
  if (!isForFamilies) {
    return <RowCheckbox {...checkboxProps} showsFullText title={text} />
  }
  return (
    <Column gap={0} style={styles.familyStep}>
      <Row gap={0}>
        <Column flexGrow>
          <RowCheckbox {...checkboxProps} title={t('preparation.send.title')} />
        </Column>
        <ButtonSendStep meeting={meeting} text={text} />
      </Row>
      <AppText style={styles.message} variant="detail">
        {text}
      </AppText>
    </Column>
  )
}

const styles = StyleSheet.create({
  familyStep: { paddingBottom: 12, paddingRight: 14 },
  // Aligns with the checkbox's title.
  message: { marginLeft: 50 },
})
