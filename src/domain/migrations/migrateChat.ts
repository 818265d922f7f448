import { mapObjectValues } from '../collections'
import type { Values } from './MigrationSet'
import type { StoredState } from './StoredState'

type StoredChat = {
  channels: Record<string, Values & { isMuted: boolean }>
  familyReadSequences: Record<string, number[]>
  histories: Record<string, Values & { messages: Values[] }>
}

export function migrateChat(state: StoredState): StoredState {
  const { channels, familyReadSequences, histories, ...chat } = state.chat as StoredChat
  return {
    ...state,
    chat: {
      ...chat,
      channels: mapObjectValues(channels, ({ isMuted, ...channel }) => ({
        ...channel,
        denId: null,
        notificationLevel: isMuted ? 'none' : 'leaders',
      })),
      histories: mapObjectValues(histories, (history) => ({
        ...history,
        messages: history.messages.map((message) => ({ ...message, eventId: null })),
      })),
      overviews: mapObjectValues(familyReadSequences, () => ({
        leaderlessGroups: [],
        pendingAdmissions: [],
        senders: [],
      })),
    },
  }
}
