import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { EventProposal } from '../../domain/packYear/proposals'
import { joinDetails } from '../../domain/text'
import { formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import { useServices } from '../../global/services/ServicesContext'
import { useClockFormat } from '../hooks/useClockFormat'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import RowWithAction from '../kit/RowWithAction'
import { useFindProposalWarning } from './useFindProposalWarning'

type Props = {
  isChecked: boolean
  isPickerOpen: boolean
  onChangeChecked: (isChecked: boolean) => void
  onChangeDate: (date: LocalDate) => void
  onChangePickerOpen: (isOpen: boolean) => void
  proposal: EventProposal
}

export default function RowStarterEvent(props: Props): React.ReactElement {
  const { isChecked, isPickerOpen, onChangeChecked, onChangeDate, onChangePickerOpen, proposal } =
    props
  const { times, title } = proposal.draft
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()
  const { formatTime } = useClockFormat()
  const findWarning = useFindProposalWarning()
  const dateLabel = t('packYear.starter.dateLabel', { title })
  const detail = joinDetails(
    `${formatStandaloneDate(times.startDate, 'weekday')} ${formatTime(times.startTime)}`,
    times.endDate !== times.startDate && t('packYear.starter.overnight'),
    findWarning(proposal),
  )
  const dateButton = (
    <View style={styles.date}>
      <ButtonAction
        accessibilityLabel={`${dateLabel}, ${formatDate(times.startDate)}`}
        isCompact
        label={formatDate(times.startDate, 'monthDay')}
        onPress={() => onChangePickerOpen(!isPickerOpen)}
        variant={isPickerOpen ? 'primary' : 'tonal'}
      />
    </View>
  )
  return (
    <View>
      <RowWithAction action={dateButton}>
        <RowCheckbox
          detail={detail}
          isChecked={isChecked}
          onChange={onChangeChecked}
          title={title}
        />
      </RowWithAction>
      {isPickerOpen && (
        <DateTimePicker
          label={dateLabel}
          mode="date"
          onChange={onChangeDate}
          onClose={() => onChangePickerOpen(false)}
          value={times.startDate}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ date: { marginRight: 12, marginVertical: 8, minWidth: 84 } })
