import { NavigationContainer } from '@react-navigation/native'
import { screen } from '@testing-library/react-native'

import { buildBlock, buildMeeting } from '../../dev/seeding/records'
import FormMessage from '../../src/components/chat/FormMessage'
import { parseCalendar } from '../../src/domain/calendar/parseCalendar'
import { parseAwardCsv } from '../../src/domain/csv/parseAwardCsv'
import { parseRosterCsv } from '../../src/domain/csv/parseRosterCsv'
import { buildCreate } from '../../src/domain/records/changes'
import type { Channel } from '../../src/generated/api'
import { draftChanged } from '../../src/redux/chat/chatSlice'
import { appendBlocks } from '../../src/redux/meetings/meetingThunks'
import { pickPackLogo } from '../../src/redux/memberships/packThunks'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { encodeCalendar, formatCalendar, formatEvent, TEST_WINDOW } from '../support/calendars'
import { buildPurchaseOrder } from '../support/purchaseOrder'
import { renderWithProviders } from '../support/renderWithProviders'
import { createTestServices } from '../support/testServices'
import { openLeaderStore, openTestStore } from '../support/testStore'

const MEGABYTE = 1024 * 1024
const START = 'DTSTART:20270302T180000Z'

function parseOccurrences(count: number) {
  const rule = `RRULE:FREQ=HOURLY;BYMINUTE=0,30;COUNT=${count}`
  return parseCalendar(encodeCalendar(formatEvent(START, rule)), TEST_WINDOW)
}

function parsePaddedCalendar(byteCount: number) {
  const text = `${formatCalendar(formatEvent(START))}\r\nX-PADDING:`.padEnd(byteCount, 'x')
  return parseCalendar(new TextEncoder().encode(text), TEST_WINDOW)
}

async function uploadLogo(byteCount: number) {
  const imagePicker = { pickImage: async () => new Uint8Array(byteCount) }
  const { packId, store } = await openLeaderStore(createTestServices({ imagePicker }))
  return store.dispatch(pickPackLogo(packId))
}

test('a meeting is limited to 100 blocks', async () => {
  const store = await openTestStore()
  const meeting = buildMeeting()
  store.dispatch(saveChanges([buildCreate('meeting', meeting)]))

  const results = [100, 1].map((length) =>
    store.dispatch(
      appendBlocks(
        meeting.id,
        Array.from({ length }, () => buildBlock()),
      ),
    ),
  )

  expect(results).toEqual([true, false])
  expect(store.getState().toast).toContain('up to 100 blocks')
})

test('a roster file is limited to 500 scouts', () => {
  expect(() => parseRosterCsv(`Name\n${'Ava R\n'.repeat(500)}`)).not.toThrow()
  expect(() => parseRosterCsv(`Name\n${'Ava R\n'.repeat(501)}`)).toThrow('tooManyScouts')
})

test('an award file is limited to 500 awards', () => {
  expect(parseAwardCsv(buildPurchaseOrder(500))).toHaveLength(500)
  expect(() => parseAwardCsv(buildPurchaseOrder(501))).toThrow('tooManyAwards')
})

test('a calendar file is limited to 10 MB', async () => {
  await expect(parsePaddedCalendar(10 * MEGABYTE)).resolves.toHaveLength(1)
  await expect(parsePaddedCalendar(10 * MEGABYTE + 1)).rejects.toMatchObject({ reason: 'tooLarge' })
})

test('an import is limited to 10,000 occurrences', async () => {
  await expect(parseOccurrences(10_000)).resolves.toHaveLength(10_000)
  await expect(parseOccurrences(10_001)).rejects.toMatchObject({ reason: 'tooManyEvents' })
})

test('a logo is limited to 5 MB', async () => {
  await expect(uploadLogo(5 * MEGABYTE)).resolves.toBeUndefined()
  await expect(uploadLogo(5 * MEGABYTE + 1)).rejects.toMatchObject({ code: 'logo_too_large' })
})

test.each([
  [2000, '2,000 of 2,000 characters'],
  [2001, 'Too long: 2,001 of 2,000 characters'],
])('a message of %i characters shows "%s"', async (length, expectedText) => {
  const store = await openTestStore()
  const channel = { id: 'channel', kind: 'group' } as Channel
  store.dispatch(draftChanged({ channelId: channel.id, text: 'x'.repeat(length) }))

  await renderWithProviders(
    <NavigationContainer>
      <FormMessage channel={channel} />
    </NavigationContainer>,
    store,
  )

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
