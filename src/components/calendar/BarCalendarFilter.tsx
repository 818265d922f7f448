import ListFilter from 'lucide-react-native/icons/list-filter'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry, CalendarFilter } from '../../domain/calendar/calendarEntries'
import { useFormatDens } from '../dens/useFormatDens'
import { toggleSelection } from '../forms/toggleSelection'
import ButtonLink from '../kit/ButtonLink'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import { useShowSheet } from '../sheets/useShowSheet'
import { ENTRY_TYPE_STYLES, ENTRY_TYPES } from './eventTypeStyles'
import ModalDenFilter from './ModalDenFilter'

type Props = {
  /** The unfiltered entries, whose types are offered. */
  entries: readonly CalendarEntry[]
  filter: CalendarFilter
  onChange: (filter: CalendarFilter) => void
}

export default function BarCalendarFilter(props: Props): React.ReactElement | null {
  const { entries, filter, onChange } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const showSheet = useShowSheet()
  if (entries.length === 0) {
    return null
  }
  const offeredTypes = new Set([...filter.types, ...entries.map(({ type }) => type)])
  const denText = formatDens(filter.denIds) || t('calendar.filter.allDens')

  async function chooseDens(): Promise<void> {
    const denIds = await showSheet<readonly string[]>((close) => (
      <ModalDenFilter initialDenIds={filter.denIds} onClose={close} />
    ))
    if (denIds) {
      onChange({ ...filter, denIds })
    }
  }

  return (
    <ChipRow>
      <ButtonLink
        accessibilityLabel={`${t('calendar.filter.title')}, ${denText}`}
        icon={ListFilter}
        label={denText}
        onPress={chooseDens}
      />
      {ENTRY_TYPES.filter((type) => offeredTypes.has(type)).map((type) => (
        <Chip
          key={type}
          {...ENTRY_TYPE_STYLES[type]}
          isSelected={filter.types.includes(type)}
          label={t(`calendar.eventTypes.${type}`)}
          onPress={() => onChange({ ...filter, types: toggleSelection(filter.types, type) })}
          role="checkbox"
        />
      ))}
    </ChipRow>
  )
}
