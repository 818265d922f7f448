import { useIsFocused } from '@react-navigation/native'

import type { Contact } from '../../generated/api'
import { fetchContacts } from '../../redux/chat/chatThunks'
import { type Query, useQuery } from '../hooks/useQuery'

/** Runs fetchContacts whenever the screen gains focus. */
export function useContacts(packId: string, channelId?: string): Query<Contact[]> {
  const isFocused = useIsFocused()
  return useQuery(channelId ?? packId, fetchContacts(packId, channelId), { isEnabled: isFocused })
}
