import type { RespondingHousehold, ToldMark } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import type { HouseholdReply, ReplyStatus } from '../responses/headcount'
import { normalizeText } from '../text'

/** The families who are most likely to come are contacted first. */
const CONTACT_ORDER: readonly ReplyStatus[] = ['yes', 'maybe', 'noReply', 'no']

/** The latest changes of some events, or an announcement. */
export type NoticeSubject = { channelId: string; messageId: string } | { eventIds: string[] }

/** `replies` holds each household that the notice is for. */
export type NoticeAudience = {
  noticeId: string
  replies: readonly HouseholdReply[]
  seenHouseholdIds: ReadonlySet<string>
}

export type HouseholdReach = {
  household: RespondingHousehold
  replyStatus: ReplyStatus
  status: 'seen' | 'told' | 'unreached'
  /** The notices for the household that it has not seen in the app. */
  unseenNoticeIds: string[]
  /** Null unless a leader who still has an account told the household. */
  leaderName: string | null
}

/** In contact order. A household is reached once it knows of every notice that is for it. */
export function listHouseholdReach(
  audiences: readonly NoticeAudience[],
  marks: readonly ToldMark[],
): HouseholdReach[] {
  const marksByHouseholdId = groupBy(marks, ({ householdId }) => householdId)
  const deliveries = audiences.flatMap(({ noticeId, replies, seenHouseholdIds }) =>
    replies.map((reply) => ({
      ...reply,
      isSeen: seenHouseholdIds.has(reply.household.id),
      noticeId,
    })),
  )
  const rows = [...groupBy(deliveries, ({ household }) => household)].map(
    ([household, ownDeliveries]) =>
      buildHouseholdReach(household, ownDeliveries, marksByHouseholdId.get(household.id) ?? []),
  )
  const entries = rows.map((row) => ({
    nameKey: normalizeText(row.household.profile?.name ?? row.household.memberNames.join()),
    row,
  }))
  return sortBy(
    entries,
    ({ row }) => CONTACT_ORDER.indexOf(row.replyStatus),
    ({ nameKey }) => nameKey,
  ).map(({ row }) => row)
}

export function filterReach(
  rows: readonly HouseholdReach[],
  status: HouseholdReach['status'],
): HouseholdReach[] {
  return rows.filter((row) => row.status === status)
}

function buildHouseholdReach(
  household: RespondingHousehold,
  deliveries: readonly (HouseholdReply & { isSeen: boolean; noticeId: string })[],
  householdMarks: readonly ToldMark[],
): HouseholdReach {
  const replyStatuses = deliveries.map(({ rsvp }) => rsvp?.answer ?? 'noReply')
  const replyStatus = CONTACT_ORDER.find((status) => replyStatuses.includes(status)) ?? 'noReply'
  const unseenNoticeIds = deliveries.filter(({ isSeen }) => !isSeen).map(({ noticeId }) => noticeId)
  const marks = unseenNoticeIds.map((id) => householdMarks.find(({ noticeId }) => noticeId === id))
  const row = { household, leaderName: null, replyStatus, unseenNoticeIds }
  if (marks.includes(undefined)) {
    return { ...row, status: 'unreached' }
  }
  const [mark] = marks
  return mark ? { ...row, leaderName: mark.leaderName, status: 'told' } : { ...row, status: 'seen' }
}
