import { useEffect, useRef } from 'react'
import type { FlatList } from 'react-native'

/** Returns the ref of a newest-first list, which scrolls to each message that the user submits. */
export function useScrollOnSubmit<Item>(
  lastSubmittedId: string | undefined,
): React.RefObject<FlatList<Item> | null> {
  const listRef = useRef<FlatList<Item>>(null)
  useEffect(() => {
    if (lastSubmittedId) {
      listRef.current?.scrollToOffset({ offset: 0 })
    }
  }, [lastSubmittedId])
  return listRef
}
