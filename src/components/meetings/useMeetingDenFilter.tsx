import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listDens } from '../../domain/dens/denDirectory'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

const WHOLE_PACK_KEY = 'wholePack'

type MeetingDenFilter = {
  /** Null if no meeting belongs to a den. */
  chipRow: React.ReactElement | null
  filteredMeetings: ResolvedMeeting[]
}

/** Filters meetings by their event's dens. Only choices that match a meeting are offered. */
export function useMeetingDenFilter(meetings: ResolvedMeeting[]): MeetingDenFilter {
  const { t } = useTranslation()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const [chosenKey, setChosenKey] = useState<string>()

  function listKeys({ event }: ResolvedMeeting): string[] {
    const denIds = event?.denIds ?? []
    return denIds.length > 0 ? denIds : [WHOLE_PACK_KEY]
  }

  const usedKeys = new Set(meetings.flatMap(listKeys))
  const dens = listDens(directory, [...usedKeys], today)
  if (dens.length === 0) {
    return { chipRow: null, filteredMeetings: meetings }
  }
  const choices = [
    { key: WHOLE_PACK_KEY, label: t('calendar.wholePack') },
    ...dens.map((den) => ({ key: den.id, label: formatDen(den) })),
  ].filter(({ key }) => usedKeys.has(key))
  const selectedKey = choices.find(({ key }) => key === chosenKey)?.key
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
    filteredMeetings: meetings.filter(
      (meeting) => !selectedKey || listKeys(meeting).includes(selectedKey),
    ),
  }
}
