import { fireEvent, screen } from '@testing-library/react-native'

import { messageFailed, messageSubmitted } from '../../src/redux/chat/chatSlice'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

test('Settings shows the account id', async () => {
  const pack = await createPackFixture()

  await renderRoutes(await openMemberStore(pack, 'parent'), { name: 'Settings' })

  expect(screen.getByText(pack.parent.user.id)).toBeOnTheScreen()
})

test('editing a message with a blocked word moves it to the draft', async () => {
  const pack = await createPackFixture()
  const { channelId } = pack
  const store = await openMemberStore(pack, 'parent', {
    openSocket: (...args) => ({ ...pack.api.connection.openSocket(...args), send() {} }),
  })
  store.dispatch(messageSubmitted({ id: 'blocked', channelId, body: 'Darn it' }))
  store.dispatch(messageFailed({ code: 'word_blocked', messageId: 'blocked' }))
  await renderRoutes(store, { name: 'Channel', params: { channelId } })

  await fireEvent.press(screen.getByText('Edit message'))

  expect(screen.getByDisplayValue('Darn it')).toBeOnTheScreen()
  expect(screen.queryByText(/Not sent/)).not.toBeOnTheScreen()
})
