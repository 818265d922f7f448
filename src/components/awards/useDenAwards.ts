import { useMemo } from 'react'

import { type DenAwards, groupAwards, haveSameRows } from '../../domain/awards/awardList'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'

/** Checking an award does not change the result, so read `given` with useAwardChecks. */
export function useDenAwards(meetingId: string): DenAwards[] {
  const awards = useAppSelector((state) => selectMeetingAwards(state, meetingId), haveSameRows)
  const scouts = useAppSelector((state) => selectMeetingRoster(state, meetingId))
  return useMemo(() => groupAwards(awards, scouts), [awards, scouts])
}
