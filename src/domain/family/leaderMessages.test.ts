import { buildMessage } from '../../../dev/seeding/chat'
import { buildConversation } from '../chat/conversation'
import { summarizeLeaderMessages } from './leaderMessages'

const SENT_ON = '2027-01-19'
const LEADER_MESSAGE = buildMessage(1, { senderRole: 'leader', sentAt: `${SENT_ON}T18:00:00.000Z` })
const POLL = { closesOn: SENT_ON, messageId: LEADER_MESSAGE.id, ownOptionIndexes: [] }

function summarizeChannel(
  values,
  { messages = [LEADER_MESSAGE], polls = [], today = SENT_ON } = {},
) {
  const channel = { kind: 'announcements', readSequence: 0, ...values }
  const conversations = [buildConversation(channel, { messages }, [], [], 'user')]
  return summarizeLeaderMessages({ conversations, polls, timeZone: 'UTC', today })
}

describe('announcements', () => {
  test('an unread announcement is shown at any age', () => {
    expect(summarizeChannel({}, { today: '2027-03-01' }).announcements).toBeDefined()
  })

  test.each([
    ['2027-01-20', true],
    ['2027-01-21', false],
  ])('a read announcement is shown on %s: %s', (today, expected) => {
    const { announcements } = summarizeChannel({ readSequence: 1 }, { today })

    expect(announcements !== undefined).toBe(expected)
  })

  test('an open poll is not repeated as the latest announcement', () => {
    expect(summarizeChannel({}, { polls: [POLL] }).announcements).toBeUndefined()
  })

  test('an unread announcement is shown behind a newer poll', () => {
    const messages = [LEADER_MESSAGE, buildMessage(2)]
    const polls = [{ ...POLL, messageId: messages[1].id }]

    expect(summarizeChannel({}, { messages, polls }).announcements.lastMessage).toBe(LEADER_MESSAGE)
  })
})

describe('openPolls', () => {
  test('lists a poll behind a newer announcement', () => {
    const messages = [LEADER_MESSAGE, buildMessage(2)]

    expect(summarizeChannel({}, { messages, polls: [POLL] }).openPolls).toEqual([
      { message: LEADER_MESSAGE, poll: POLL },
    ])
  })

  test.each([{ ownOptionIndexes: [0] }, { isClosedEarly: true }])(
    'omits a poll with %j',
    (values) => {
      expect(summarizeChannel({}, { polls: [{ ...POLL, ...values }] }).openPolls).toEqual([])
    },
  )
})

describe('unreadConversations', () => {
  const messages = [LEADER_MESSAGE, buildMessage(2, { senderRole: 'parent' })]

  test("previews the leader's message, not a parent's later reply", () => {
    const [conversation] = summarizeChannel({ kind: 'den' }, { messages }).unreadConversations

    expect(conversation.lastMessage).toBe(LEADER_MESSAGE)
  })

  test.each([{ readSequence: 1 }, { notificationLevel: 'none' }])(
    'omits a channel with %j',
    (values) => {
      expect(
        summarizeChannel({ kind: 'den', ...values }, { messages }).unreadConversations,
      ).toEqual([])
    },
  )
})
