import type { DenYear } from '../../domain/progress/denYear'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { addEarnedAwards } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch } from '../../redux/hooks'
import { useChooseHandOut } from './useChooseHandOut'

type ScheduleAwards = (
  denYear: DenYear,
  entries: readonly ScoutAdventure[],
  options?: { isConfirmed: boolean },
) => void

/** Returns a function that adds awards to a chosen meeting, or as given at the den's last one. */
export function useScheduleAwards(): ScheduleAwards {
  const dispatch = useAppDispatch()
  const chooseHandOut = useChooseHandOut()
  return ({ meetings }, entries, options) =>
    chooseHandOut({
      entries,
      heldMeeting: meetings.filter(({ completedAt }) => completedAt).at(-1),
      onChoose: (target) => target && dispatch(addEarnedAwards(entries, target, options)),
    })
}
