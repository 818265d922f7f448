import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'

import { MAX_LOCATION_LENGTH } from '../../domain/limits'
import { matchesQuery } from '../../domain/text'
import { selectKnownLocations } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import InputText from '../forms/InputText'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Column from '../kit/Column'

const MAX_SUGGESTION_COUNT = 6

type Props = { onChange: (location: string) => void; value: string }

/** A location field that suggests the pack's locations, the most frequent first. */
export default function InputLocation(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const locations = useAppSelector(selectKnownLocations)
  // A complete location does not filter, so that one tap replaces it with another.
  const query = locations.includes(value) ? '' : value
  const suggestions = locations
    .filter((location) => matchesQuery(location, query))
    .slice(0, MAX_SUGGESTION_COUNT)
  return (
    <Column gap={4}>
      <InputText
        autoCapitalize="words"
        label={t('calendar.editor.location')}
        maxLength={MAX_LOCATION_LENGTH}
        onChangeText={onChange}
        returnKeyType="done"
        value={value}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((location) => (
            <Chip
              icon={MapPin}
              isSelected={location === value}
              key={location}
              label={location}
              onPress={() => onChange(location === value ? '' : location)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  )
}
