import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { listDens } from '../../domain/dens/denDirectory'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { selectOwnDenIds } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

const WHOLE_PACK_KEY = 'wholePack'

type MeetingDenFilter = {
  /** Null if no meeting belongs to a den. */
  chipRow: React.ReactElement | null
  /** The unplanned dates of the chosen den or, without a choice, of the user's own dens. */
  filteredEntries: CalendarEntry[]
  filteredMeetings: ResolvedMeeting[]
}

/** Filters meetings by their event's dens. Only choices that match something are offered. */
export function useMeetingDenFilter(
  meetings: ResolvedMeeting[],
  unplannedEntries: readonly CalendarEntry[],
): MeetingDenFilter {
  const { t } = useTranslation()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const ownDenIds = useAppSelector((state) => selectOwnDenIds(state, today))
  const [chosenKey, setChosenKey] = useState<string>()

  function listKeys({ event }: ResolvedMeeting): string[] {
    const denIds = event?.denIds ?? []
    return denIds.length > 0 ? denIds : [WHOLE_PACK_KEY]
  }

  const usedKeys = new Set([
    ...meetings.flatMap(listKeys),
    ...unplannedEntries.flatMap(({ denIds }) => denIds),
  ])
  const dens = listDens(directory, [...usedKeys], today)
  if (dens.length === 0) {
    return { chipRow: null, filteredEntries: [], filteredMeetings: meetings }
  }
  const choices = [
    { key: WHOLE_PACK_KEY, label: t('calendar.wholePack') },
    ...dens.map((den) => ({ key: den.id, label: formatDen(den) })),
  ].filter(({ key }) => usedKeys.has(key))
  const selectedKey = choices.find(({ key }) => key === chosenKey)?.key
  const shownDenIds = selectedKey ? [selectedKey] : ownDenIds
  return {
    chipRow: (
      <ChipRow>
        <Chip
          isSelected={!selectedKey}
          label={t('meetings.allDens')}
          onPress={() => setChosenKey(undefined)}
        />
        {choices.map(({ key, label }) => (
          <Chip
            isSelected={key === selectedKey}
            key={key}
            label={label}
            onPress={() => setChosenKey(key)}
          />
        ))}
      </ChipRow>
    ),
    filteredEntries: unplannedEntries.filter(({ denIds }) =>
      denIds.some((denId) => shownDenIds.includes(denId)),
    ),
    filteredMeetings: meetings.filter(
      (meeting) => !selectedKey || listKeys(meeting).includes(selectedKey),
    ),
  }
}
