import type { HouseholdBallot, NoticeBoard } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function getNoticeBoard(http: HttpClient, packId: string): Promise<NoticeBoard> {
  return sendRequest(http, 'get', '/packs/{packId}/notice-board', { path: { packId } })
}

export function setMessagePinned(
  http: HttpClient,
  messageId: string,
  isPinned: boolean,
): Promise<void> {
  return sendRequest(http, 'put', '/messages/{messageId}/pin', {
    path: { messageId },
    body: { isPinned },
  })
}

export function castBallot(
  http: HttpClient,
  messageId: string,
  optionIndexes: number[],
): Promise<void> {
  return sendRequest(http, 'put', '/messages/{messageId}/poll/ballot', {
    path: { messageId },
    body: { optionIndexes },
  })
}

export function castHouseholdBallot(
  http: HttpClient,
  messageId: string,
  { householdId, optionIndexes }: HouseholdBallot,
): Promise<void> {
  return sendRequest(http, 'put', '/messages/{messageId}/poll/ballots/{householdId}', {
    path: { householdId, messageId },
    body: { optionIndexes },
  })
}

export function setPollClosed(
  http: HttpClient,
  messageId: string,
  isClosedEarly: boolean,
): Promise<void> {
  return sendRequest(http, 'put', '/messages/{messageId}/poll/closing', {
    path: { messageId },
    body: { isClosedEarly },
  })
}
