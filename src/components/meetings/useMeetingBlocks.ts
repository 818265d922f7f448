import type { Block } from '../../generated/api'
import { useShallowSelector } from '../../redux/hooks'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'

export function useMeetingBlocks(meetingId: string): Block[] {
  return useShallowSelector((state) => selectMeetingBlocks(state, meetingId))
}
