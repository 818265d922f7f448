import { EMPTY_STORED_STATE } from './emptyStoredState'
import { migrateChat } from './migrateChat'

test.each([
  [true, 'none'],
  [false, 'leaders'],
])('a channel with isMuted %s gets the level %s', (isMuted, notificationLevel) => {
  const chat = { ...EMPTY_STORED_STATE.chat, channels: { group: { id: 'group', isMuted } } }

  expect(migrateChat({ ...EMPTY_STORED_STATE, chat })).toHaveProperty('chat.channels.group', {
    id: 'group',
    denId: null,
    notificationLevel,
  })
})
