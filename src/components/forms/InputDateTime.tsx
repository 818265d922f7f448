import CalendarIcon from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { formatStandaloneDate } from '../../domain/time/formatting'
import { useServices } from '../../global/services/ServicesContext'
import { useClockFormat } from '../hooks/useClockFormat'
import Column from '../kit/Column'
import Row from '../kit/Row'
import InputChoice from './InputChoice'
import TextFieldError from './TextFieldError'

const DATE_FIELD_WIDTH = 194
const TIME_FIELD_WIDTH = 128

type Part = { label: string; onChange: (value: string) => void; value: string }
type PartName = 'date' | 'endTime' | 'time'

type Props = Partial<Record<PartName, Part>> & { error?: string }

/**
 * A LocalDate field, a ClockTime field beside it, and the platform's picker for both. With an
 * `endTime`, the two times share a row below the date.
 */
export default function InputDateTime(props: Props): React.ReactElement {
  const { date, endTime, error } = props
  const { DateTimePicker } = useServices()
  const { formatTime } = useClockFormat()
  const [openName, setOpenName] = useState<PartName | null>(null)
  const openPart = openName && props[openName]

  function togglePicker(name: PartName): void {
    Keyboard.dismiss()
    setOpenName(name === openName ? null : name)
  }

  function renderField(name: PartName): React.ReactElement | undefined {
    const part = props[name]
    const isDate = name === 'date'
    return (
      part && (
        <InputChoice
          icon={isDate ? CalendarIcon : Clock}
          isExpanded={openName === name}
          isInvalid={error !== undefined && (!endTime || name === 'endTime')}
          label={part.label}
          onPress={() => togglePicker(name)}
          preferredWidth={isDate ? DATE_FIELD_WIDTH : TIME_FIELD_WIDTH}
          text={isDate ? formatStandaloneDate(part.value, 'full') : formatTime(part.value)}
        />
      )
    )
  }

  return (
    <Column gap={6}>
      <Column gap={12}>
        {date && endTime && <Row>{renderField('date')}</Row>}
        <Row flexWrap gap={12}>
          {!endTime && renderField('date')}
          {renderField('time')}
          {renderField('endTime')}
        </Row>
      </Column>
      <TextFieldError message={error} />
      {openPart && (
        <DateTimePicker
          key={openName}
          {...openPart}
          mode={openName === 'date' ? 'date' : 'time'}
          onClose={() => setOpenName(null)}
        />
      )}
    </Column>
  )
}
