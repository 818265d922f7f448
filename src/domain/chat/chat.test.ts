import { buildMessage } from '../../../dev/seeding/chat'
import type { Message } from '../../generated/api'
import { applyPage, CACHED_MESSAGE_COUNT } from './history'
import { splitLinks } from './links'
import { buildTimeline } from './timeline'

function buildDelta(message: Message) {
  return { isDelta: true, messages: [message], revision: message.revision }
}

function buildRows(messages: Message[], readSequence = Infinity) {
  return buildTimeline(messages, [], { readSequence, timeZone: 'America/Chicago', userId: 'sam' })
}

describe('applyPage', () => {
  const tombstone = buildMessage(1, { body: '', revision: 3, sender: null })

  test('does not restore a deleted message from a late delta', () => {
    const history = { messages: [tombstone], revision: 3 }

    expect(applyPage(history, buildDelta(buildMessage(1)))).toEqual(history)
  })

  test('ignores a tombstone older than the cached messages', () => {
    const messages = [buildMessage(2)]

    expect(applyPage({ messages, revision: 2 }, buildDelta(tombstone))).toEqual({
      messages,
      revision: 3,
    })
  })

  test('drops the oldest message from a full cache', () => {
    const revision = CACHED_MESSAGE_COUNT
    const messages = Array.from({ length: revision }, (_value, index) => buildMessage(index + 1))
    const newMessage = buildMessage(revision + 1)

    expect(applyPage({ messages, revision }, buildDelta(newMessage)).messages).toEqual([
      ...messages.slice(1),
      newMessage,
    ])
  })
})

describe('buildTimeline', () => {
  test('separates days in the given time zone', () => {
    const messages = [
      buildMessage(1, { sentAt: '2027-01-20T05:59:00.000Z' }),
      buildMessage(2, { sentAt: '2027-01-20T06:00:00.000Z' }),
    ]

    expect(buildRows(messages).map(({ key }) => key)).toEqual([
      '2027-01-19',
      'message-1',
      '2027-01-20',
      'message-2',
    ])
  })

  test('puts the divider before the first unread message', () => {
    const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3)], 1)

    expect(rows.slice(2, 4)).toMatchObject([{ type: 'unread', count: 2 }, { key: 'message-2' }])
  })

  test('gives consecutive messages of one sender one header', () => {
    const rows = buildRows([buildMessage(1), buildMessage(2)])

    expect(rows.slice(1)).toMatchObject([{ hasHeader: true }, { hasHeader: false }])
  })
})

test.each([
  ['See https://example.org/a?b=1&c=2.', ['https://example.org/a?b=1&c=2']],
  ['(at www.example.org), thanks', ['https://www.example.org']],
  ['https://example.org/Knot_(rope)!', ['https://example.org/Knot_(rope)']],
  ['awww.nice, tel:911, file:///a and https://', []],
])('splitLinks finds the links of "%s" and keeps the text', (text, expectedUrls) => {
  const segments = splitLinks(text)

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls)
  expect(segments.map((segment) => segment.text).join('')).toBe(text)
})
