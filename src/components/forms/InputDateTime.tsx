import CalendarIcon from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { formatDate } from '../../domain/time/formatting'
import { useServices } from '../../global/services/ServicesContext'
import { useClockFormat } from '../hooks/useClockFormat'
import Column from '../kit/Column'
import Row from '../kit/Row'
import InputChoice from './InputChoice'
import TextFieldError from './TextFieldError'

const DATE_FIELD_WIDTH = 194
const TIME_FIELD_WIDTH = 128

type Part = { label: string; onChange: (value: string) => void; value: string }

type Props = { date: Part; error?: string; time?: Part }

/** A LocalDate field, an optional ClockTime field beside it, and the platform's picker for both. */
export default function InputDateTime(props: Props): React.ReactElement {
  const { date, error, time } = props
  const { DateTimePicker } = useServices()
  const { formatTime } = useClockFormat()
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null)
  const openPart = openMode && props[openMode]

  function togglePicker(mode: 'date' | 'time'): void {
    Keyboard.dismiss()
    setOpenMode(mode === openMode ? null : mode)
  }

  return (
    <Column gap={6}>
      <Row flexWrap gap={12}>
        <InputChoice
          icon={CalendarIcon}
          isExpanded={openMode === 'date'}
          isInvalid={error !== undefined}
          label={date.label}
          onPress={() => togglePicker('date')}
          preferredWidth={DATE_FIELD_WIDTH}
          text={formatDate(date.value, 'full')}
        />
        {time && (
          <InputChoice
            icon={Clock}
            isExpanded={openMode === 'time'}
            isInvalid={error !== undefined}
            label={time.label}
            onPress={() => togglePicker('time')}
            preferredWidth={TIME_FIELD_WIDTH}
            text={formatTime(time.value)}
          />
        )}
      </Row>
      <TextFieldError message={error} />
      {openPart && (
        <DateTimePicker
          key={openMode}
          {...openPart}
          mode={openMode}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Column>
  )
}
