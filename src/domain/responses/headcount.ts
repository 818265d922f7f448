import type { HouseholdRsvp, RespondingHousehold, RsvpAnswer } from '../../generated/api'
import { sumBy } from '../collections'
import { countPeople, type Party, RSVP_ANSWERS } from './rsvp'

export type ReplyStatus = RsvpAnswer | 'noReply'
export type HouseholdReply = { household: RespondingHousehold; rsvp: HouseholdRsvp | undefined }

/** The people over all "yes" answers, and the number of households with each status. */
export type Headcount = Party & { total: number; householdCounts: Record<ReplyStatus, number> }

export const REPLY_STATUSES = [...RSVP_ANSWERS, 'noReply'] as const

/** Lists the households that answered one event, and those that it is for. */
export function listReplies(
  households: readonly RespondingHousehold[],
  eventRsvps: readonly HouseholdRsvp[],
  audienceHouseholdIds: ReadonlySet<string>,
): HouseholdReply[] {
  const rsvpsByHouseholdId = new Map(eventRsvps.map((rsvp) => [rsvp.householdId, rsvp]))
  return households
    .map((household) => ({ household, rsvp: rsvpsByHouseholdId.get(household.id) }))
    .filter(({ household, rsvp }) => rsvp || audienceHouseholdIds.has(household.id))
}

export function filterReplies(
  replies: readonly HouseholdReply[],
  status: ReplyStatus,
): HouseholdReply[] {
  return replies.filter(({ rsvp }) => (rsvp?.answer ?? 'noReply') === status)
}

export function calculateHeadcount(replies: readonly HouseholdReply[]): Headcount {
  const party = sumParties(filterReplies(replies, 'yes'))
  const householdCounts = {
    yes: filterReplies(replies, 'yes').length,
    maybe: filterReplies(replies, 'maybe').length,
    no: filterReplies(replies, 'no').length,
    noReply: filterReplies(replies, 'noReply').length,
  }
  return { ...party, total: countPeople(party), householdCounts }
}

export function sumParties(replies: readonly HouseholdReply[]): Party {
  return {
    adults: sumBy(replies, ({ rsvp }) => rsvp?.adults ?? 0),
    scouts: sumBy(replies, ({ rsvp }) => rsvp?.scouts ?? 0),
    siblingCount: sumBy(replies, ({ rsvp }) => rsvp?.siblingCount ?? 0),
  }
}
