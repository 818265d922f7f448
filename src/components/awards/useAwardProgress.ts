import { type AwardProgress, selectAwardProgress } from '../../redux/awards/awardSelectors'
import { useShallowSelector } from '../../redux/hooks'

export function useAwardProgress(meetingId: string): AwardProgress {
  return useShallowSelector((state) => selectAwardProgress(state, meetingId))
}
