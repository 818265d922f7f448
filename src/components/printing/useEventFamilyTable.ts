import { selectEventColumns } from '../../redux/checklists/checklistSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectEventReplies } from '../../redux/responses/responseSelectors'
import { useFormatDens } from '../dens/useFormatDens'
import type { FamilyTable } from './familySections'

export function useEventFamilyTable(eventId: string): FamilyTable {
  const formatDens = useFormatDens()
  const columns = useShallowSelector((state) => selectEventColumns(state, eventId))
  const replies = useAppSelector((state) => selectEventReplies(state, eventId)) ?? []
  return { columns, formatDens, replies }
}
