import { useMemo, useState } from 'react'

import {
  type AwardRow,
  matchRecipients,
  type Recipient,
  type RecipientMatch,
} from '../../domain/awards/matchRecipients'
import { type ImportedAward, planAwardImport } from '../../domain/awards/planAwardImport'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { matchImportedAdventures } from '../../domain/progress/importedAdventures'
import { type ImportedScout, resolveScoutRows } from '../../domain/scouts/roster'
import { selectAwardsNearDate } from '../../redux/awards/awardSelectors'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { useToday } from '../hooks/useToday'

type AwardImport = {
  /** Each has the user's choice as its `match`, once there is one. */
  ambiguousRecipients: Recipient[]
  awards: ImportedAward[]
  isChecked: (award: ImportedAward) => boolean
  setChecked: (award: ImportedAward, isChecked: boolean) => void
  setMatch: (recipient: Recipient, match: RecipientMatch) => void
}

/** The state of an import preview. It matches `rows` once, so rows do not move during review. */
export function useAwardImport(meeting: ResolvedMeeting, rows: readonly AwardRow[]): AwardImport {
  const store = useAppStore()
  const today = useToday()
  // A file cannot name the ranks of a program year that has not started.
  const rankDate = meeting.date < today ? meeting.date : today
  const [existingAwards] = useState(() => selectAwardsNearDate(store.getState(), meeting.date))
  const matchedRecipients = useMemo(() => {
    const state = store.getState()
    const resolvedRows = resolveScoutRows(rows, selectDenDirectory(state), rankDate)
    return matchRecipients(resolvedRows, selectRoster(state, rankDate), existingAwards)
  }, [existingAwards, rankDate, rows, store])
  // Other rows have other drafts, so a change of columns discards the choices.
  const [choices, setChoices] = useState(new Map<ImportedScout, RecipientMatch>())
  const recipients = useMemo(
    () =>
      matchedRecipients.map((entry) => ({
        ...entry,
        match: entry.match ?? choices.get(entry.draft),
      })),
    [choices, matchedRecipients],
  )
  const [checkedByKey, setCheckedByKey] = useState<Record<string, boolean>>({})
  const awards = useMemo(
    () =>
      matchImportedAdventures(
        selectProgressSource(store.getState()),
        planAwardImport(recipients, existingAwards, meeting.id),
        meeting.date,
      ),
    [existingAwards, meeting.date, meeting.id, recipients, store],
  )
  return {
    ambiguousRecipients: recipients.filter(({ draft, match }) => !match || choices.has(draft)),
    awards,
    isChecked: ({ existingMeetingId, key }) => checkedByKey[key] ?? existingMeetingId === undefined,
    setChecked: ({ key }, isChecked) =>
      setCheckedByKey((previous) => ({ ...previous, [key]: isChecked })),
    setMatch: ({ draft }, match) => setChoices((previous) => new Map(previous).set(draft, match)),
  }
}
