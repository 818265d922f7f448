import { findBuiltInItem } from '../../domain/library/builtInItems'
import { buildMeetingCopy } from '../../domain/library/copying'
import { type MeetingTarget, useCreateMeeting } from '../meetings/useCreateMeeting'

/** Returns a function that starts a meeting from a built-in plan, and opens its editor. */
export function useCreatePlanMeeting(): (planId: string, target: MeetingTarget) => Promise<void> {
  const createMeeting = useCreateMeeting()
  return async (planId, target) => {
    const item = findBuiltInItem(planId)
    if (item) {
      const { blocks, notes } = buildMeetingCopy(item)
      await createMeeting({ ...target, blocks, keepsTitle: true, notes, title: item.title })
    }
  }
}
