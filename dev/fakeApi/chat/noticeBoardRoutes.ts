import type { Poll } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, rejectRequest } from '../FakeBackend'
import type { FakeChat, FakePoll } from './FakeChat'

export function createNoticeBoardRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  function getPoll(messageId: string): FakePoll {
    return chat.pollsByMessageId.get(messageId) ?? rejectRequest(404, 'not_found')
  }

  function listUnregisteredIds(packId: string): string[] {
    return backend.listUnregisteredHouseholds(packId).map(({ householdId }) => householdId)
  }

  function saveBallot(poll: FakePoll, householdId: string, optionIndexes: number[]): void {
    if (poll.isClosedEarly) {
      rejectRequest(409, 'poll_closed')
    }
    poll.ballots.set(householdId, optionIndexes)
    backend.publishPackChange(poll.packId, 'notice_board')
  }

  return [
    defineRoute('get', '/packs/{packId}/notice-board', ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      const managedIds = member.role === 'parent' ? [] : listUnregisteredIds(path.packId)
      return {
        pinnedMessages: chat
          .listChannels(token)
          .filter(({ packId }) => packId === path.packId)
          .flatMap(({ messages }) => messages.filter(({ id }) => chat.pinnedMessageIds.has(id))),
        polls: [...chat.pollsByMessageId.values()]
          .filter(({ packId }) => packId === path.packId)
          .map((poll) => serializePoll(poll, member, managedIds)),
      }
    }),

    defineRoute('put', '/messages/{messageId}/pin', ({ body, path, token }) => {
      const { packId } = chat.getChannel(token, chat.getMessage(token, path.messageId).channelId)
      backend.getLeadingMember(token, packId)
      if (body.isPinned) {
        chat.pinnedMessageIds.add(path.messageId)
      } else {
        chat.pinnedMessageIds.delete(path.messageId)
      }
      backend.publishPackChange(packId, 'notice_board')
    }),

    defineRoute('put', '/messages/{messageId}/poll/ballot', ({ body, path, token }) => {
      const poll = getPoll(path.messageId)
      saveBallot(poll, backend.getMember(token, poll.packId).householdId, body.optionIndexes)
    }),

    defineRoute(
      'put',
      '/messages/{messageId}/poll/ballots/{householdId}',
      ({ body, path, token }) => {
        const poll = getPoll(path.messageId)
        backend.getLeadingMember(token, poll.packId)
        if (!listUnregisteredIds(poll.packId).includes(path.householdId)) {
          rejectRequest(409, 'household_registered')
        }
        saveBallot(poll, path.householdId, body.optionIndexes)
      },
    ),

    defineRoute('put', '/messages/{messageId}/poll/closing', ({ body, path, token }) => {
      const poll = getPoll(path.messageId)
      backend.getLeadingMember(token, poll.packId)
      poll.isClosedEarly = body.isClosedEarly
      backend.publishPackChange(poll.packId, 'notice_board')
    }),
  ]
}

function serializePoll(poll: FakePoll, member: FakeMember, managedIds: string[]): Poll {
  const { ballots, closesOn, eventTitle, isClosedEarly, kind, messageId, options } = poll
  const selections = [...ballots.values()].filter((indexes) => indexes.length > 0)
  return {
    closesOn,
    eventTitle,
    isClosedEarly,
    kind,
    messageId,
    options,
    ballotCount: selections.length,
    ownOptionIndexes: ballots.get(member.householdId) ?? [],
    unregisteredBallots: managedIds
      .map((householdId) => ({ householdId, optionIndexes: ballots.get(householdId) ?? [] }))
      .filter(({ optionIndexes }) => optionIndexes.length > 0),
    voteCounts: options.map(
      (_option, index) => selections.filter((indexes) => indexes.includes(index)).length,
    ),
  }
}
