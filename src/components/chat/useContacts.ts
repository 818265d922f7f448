import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import { getErrorMessage } from '../../api/ApiError'
import type { Contact } from '../../generated/api'
import { fetchContacts } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'

export type ContactsRequest = {
  contacts: Contact[] | undefined
  errorMessage: string | undefined
  loadContacts: () => void
}

/** Runs fetchContacts whenever the screen gains focus or the connection changes. */
export function useContacts(packId: string, channelId?: string): ContactsRequest {
  const dispatch = useAppDispatch()
  const isFocused = useIsFocused()
  const isOffline = useAppSelector(selectIsOffline)
  const [contacts, setContacts] = useState<Contact[]>()
  const [errorMessage, setErrorMessage] = useState<string>()

  const loadContacts = useCallback(() => {
    setErrorMessage(undefined)
    dispatch(fetchContacts(packId, channelId)).then(setContacts, (error) =>
      setErrorMessage(getErrorMessage(error)),
    )
  }, [channelId, dispatch, packId])

  useEffect(() => {
    if (isFocused) {
      loadContacts()
    }
  }, [isFocused, isOffline, loadContacts])

  return { contacts, errorMessage, loadContacts }
}
