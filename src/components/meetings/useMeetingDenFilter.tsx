import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sortDens } from '../../domain/dens'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppSelector } from '../../redux/hooks'
import { selectDensByEventId } from '../../redux/meetings/meetingSelectors'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

type MeetingDenFilter = {
  /** Null if no meeting belongs to a den. */
  chipRow: React.ReactElement | null
  filteredMeetings: ResolvedMeeting[]
}

/** Filters meetings by their event's dens. Only choices that match a meeting are offered. */
export function useMeetingDenFilter(meetings: ResolvedMeeting[]): MeetingDenFilter {
  const { t } = useTranslation()
  const densByEventId = useAppSelector(selectDensByEventId)
  const [chosenLabel, setChosenLabel] = useState<string>()
  const wholePackLabel = t('calendar.wholePack')

  function getDens({ eventId }: ResolvedMeeting): string[] {
    return densByEventId.get(eventId) ?? []
  }

  function matchesLabel(meeting: ResolvedMeeting, label: string): boolean {
    const dens = getDens(meeting)
    return dens.length === 0 ? label === wholePackLabel : dens.includes(label)
  }

  const usedDens = sortDens(meetings.flatMap(getDens))
  if (usedDens.length === 0) {
    return { chipRow: null, filteredMeetings: meetings }
  }
  const labels = [wholePackLabel, ...usedDens].filter((label) =>
    meetings.some((meeting) => matchesLabel(meeting, label)),
  )
  const selectedLabel = labels.find((label) => label === chosenLabel)
  return {
    chipRow: (
      <ChipRow>
        <Chip
          isSelected={!selectedLabel}
          label={t('meetings.allDens')}
          onPress={() => setChosenLabel(undefined)}
        />
        {labels.map((label) => (
          <Chip
            isSelected={label === selectedLabel}
            key={label}
            label={label}
            onPress={() => setChosenLabel(label)}
          />
        ))}
      </ChipRow>
    ),
    filteredMeetings: meetings.filter(
      (meeting) => !selectedLabel || matchesLabel(meeting, selectedLabel),
    ),
  }
}
