import { useMemo } from 'react'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { buildChecklist, type Checklist } from '../../domain/preparation/checklist'
import { useShallowSelector } from '../../redux/hooks'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'

export function useChecklist(meeting: ResolvedMeeting): Checklist {
  const blocks = useShallowSelector((state) => selectMeetingBlocks(state, meeting.id))
  return useMemo(() => buildChecklist(meeting, blocks), [blocks, meeting])
}
