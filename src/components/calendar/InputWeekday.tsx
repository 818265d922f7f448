import { capitalizeText } from '../../domain/text'
import { formatWeekday } from '../../domain/time/formatting'
import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0]

/** 0 is Sunday. */
type Props = { label: string; onChange: (weekday: number) => void; value: number }

export default function InputWeekday(props: Props): React.ReactElement {
  const { label, onChange, value } = props
  return (
    <FormField label={label}>
      <ChipRow flexWrap>
        {WEEKDAYS.map((weekday) => (
          <Chip
            isSelected={weekday === value}
            key={weekday}
            label={capitalizeText(formatWeekday(weekday, 'weekday'))}
            onPress={() => onChange(weekday)}
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
