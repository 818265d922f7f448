import { ensureCalendarLink, replaceCalendarLink } from '../../src/api/calendarLink'
import { expect, test } from './fixtures'

test('a member gets the same calendar link each time', async ({ api }) => {
  const { http, packId } = await api.createParent(await api.createLeader())

  expect(await ensureCalendarLink(http, packId)).toEqual(await ensureCalendarLink(http, packId))
})

test('a replaced calendar link becomes the current one', async ({ api }) => {
  const { http, packId } = await api.createLeader()
  const previousLink = await ensureCalendarLink(http, packId)

  const newLink = await replaceCalendarLink(http, packId)

  expect(newLink).not.toEqual(previousLink)
  expect(await ensureCalendarLink(http, packId)).toEqual(newLink)
})

test('a non-member gets 404 for the calendar link', async ({ api }) => {
  const [{ packId }, { http }] = [await api.createLeader(), await api.createAdult()]

  await expect(ensureCalendarLink(http, packId)).rejects.toMatchObject({ status: 404 })
})
