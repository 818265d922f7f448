import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { packedItemsChanged, selectPackedItems } from '../../redux/packing/packingSlice'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { toggleSelection } from '../forms/toggleSelection'

type PackingList = {
  packedItems: string[]
  clearPackedItems: () => void
  toggleItem: (item: string) => void
}

/** The user's checkmarks on the event's packing list. */
export function usePackingList(event: Pick<CalendarEvent, 'id' | 'packingList'>): PackingList {
  const dispatch = useAppDispatch()
  const packId = useAppSelector(selectPackProfile).id
  const storedItems = useAppSelector((state) => selectPackedItems(state, event.id))
  const packedItems = event.packingList.filter((item) => storedItems.includes(item))

  function savePackedItems(items: string[]): void {
    dispatch(packedItemsChanged({ eventId: event.id, items, packId }))
  }

  return {
    packedItems,
    clearPackedItems: () => savePackedItems([]),
    toggleItem: (item) => savePackedItems(toggleSelection(packedItems, item)),
  }
}
