import { useMemo, useState } from 'react'

import {
  matchRecipients,
  type Recipient,
  type RecipientMatch,
} from '../../domain/awards/matchRecipients'
import type { AwardRow } from '../../domain/awards/parseAwardCsv'
import { type ImportedAward, planAwardImport } from '../../domain/awards/planAwardImport'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectAwardsNearDate } from '../../redux/awards/awardSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectScouts } from '../../redux/scouts/scoutSelectors'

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
  const [existingAwards] = useState(() => selectAwardsNearDate(store.getState(), meeting.date))
  const [recipients, setRecipients] = useState(() =>
    matchRecipients(rows, selectScouts(store.getState()), existingAwards),
  )
  const [ambiguousIndexes] = useState(
    () => new Set(recipients.filter(({ match }) => !match).map(({ index }) => index)),
  )
  const [checkedByKey, setCheckedByKey] = useState<Record<string, boolean>>({})
  const awards = useMemo(
    () => planAwardImport(recipients, existingAwards, meeting.id),
    [existingAwards, meeting.id, recipients],
  )
  return {
    ambiguousRecipients: recipients.filter(({ index }) => ambiguousIndexes.has(index)),
    awards,
    isChecked: ({ existingMeetingId, key }) => checkedByKey[key] ?? existingMeetingId === undefined,
    setChecked: ({ key }, isChecked) =>
      setCheckedByKey((previous) => ({ ...previous, [key]: isChecked })),
    setMatch: ({ index }, match) =>
      setRecipients((previous) =>
        previous.map((entry) => (entry.index === index ? { ...entry, match } : entry)),
      ),
  }
}
