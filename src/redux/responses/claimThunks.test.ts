import { AxiosError } from 'axios'
import { v4 as createUuid } from 'uuid'

import { createEventWithSheet } from '../../../dev/seeding/responses'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { selectFeed } from '../feeds/feedSelectors'
import { claimSpot, writeInHelper } from './claimThunks'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Every request to the sheet fails with a network error, before or after it is delivered. */
async function openStoreWithNetworkError({ isDelivered }: { isDelivered: boolean }) {
  const { interceptor, leader, store } = await openColeaderStore()
  const { sheet } = await createEventWithSheet(leader)
  interceptor.handleRequest = async (config) => {
    if (!config.url!.startsWith('/sheets')) {
      return interceptor.forwardRequest(config)
    }
    if (isDelivered) {
      await interceptor.forwardRequest(config)
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  }
  return { sheetId: sheet.id, store }
}

test('a claim whose response was lost succeeds', async () => {
  const { sheetId, store } = await openStoreWithNetworkError({ isDelivered: true })

  await store.dispatch(claimSpot(sheetId))

  expect(selectFeed(store.getState())?.sheets).toMatchObject([{ hasOwnClaim: true }])
})

test('a write-in whose response was lost succeeds', async () => {
  const { sheetId, store } = await openStoreWithNetworkError({ isDelivered: true })

  await store.dispatch(writeInHelper(sheetId, { id: createUuid(), helperName: 'Grandpa Joe' }))

  expect(selectFeed(store.getState())?.sheets).toMatchObject([{ claimCount: 1 }])
})

test('a claim whose request was lost is rejected as unconfirmed', async () => {
  const { sheetId, store } = await openStoreWithNetworkError({ isDelivered: false })

  await expect(store.dispatch(claimSpot(sheetId))).rejects.toMatchObject({
    code: 'claim_unconfirmed',
  })
})
