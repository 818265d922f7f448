import { useRef } from 'react'
import { v4 as createUuid } from 'uuid'

import type { MessageInputRequest } from '../../generated/api'
import { postMessage } from '../../redux/chat/chatThunks'
import { useAppDispatch } from '../../redux/hooks'

/**
 * Equal content reuses its message id, so a retry after a lost response posts once. Edited content
 * gets a new id, because the server stores nothing for an id that it already has.
 */
export function usePostMessage(): (content: Omit<MessageInputRequest, 'id'>) => Promise<void> {
  const dispatch = useAppDispatch()
  const idsByContentRef = useRef<Record<string, string>>({})
  return (content) => {
    const id = (idsByContentRef.current[JSON.stringify(content)] ??= createUuid())
    return dispatch(postMessage({ ...content, id }))
  }
}
