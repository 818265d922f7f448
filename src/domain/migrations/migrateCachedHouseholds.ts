import { mapObjectValues } from '../collections'
import type { Values } from './MigrationSet'
import type { StoredState } from './StoredState'

type Caches = {
  feeds: Record<string, { feed: { rsvps: Values[] } }>
  members: { listsByPackId: Record<string, Values[]> }
  responses: {
    cachedByPackId: Record<string, { responses: { households: Values[]; rsvps: Values[] } }>
    queuedRsvps?: { values: Values }[]
  }
}

// An empty `joinedAt` shows no date until the next fetch.
const MEMBER_DEFAULTS = { hasLeft: false, joinedAt: '', phoneNumber: '', rejoinedAt: null }

/** Adds the phone numbers, membership dates, profiles, checklists, notices and question answers. */
export function migrateCachedHouseholds(state: StoredState): StoredState {
  const { feeds, members, packs, responses } = state as StoredState & Caches
  return {
    ...state,
    packs: {
      ...packs,
      memberships: packs.memberships.map((membership) => ({ ...membership, phoneNumber: '' })),
    },
    feeds: mapObjectValues(feeds, (cached) => ({
      ...cached,
      feed: {
        ...cached.feed,
        checklists: [],
        notices: [],
        rsvps: cached.feed.rsvps.map(convertRsvp),
      },
    })),
    members: {
      ...members,
      listsByPackId: mapObjectValues(members.listsByPackId, (list) =>
        list.map((member) => ({
          ...member,
          ...MEMBER_DEFAULTS,
          isBanned: member.removedAt !== null,
        })),
      ),
    },
    responses: {
      cachedByPackId: mapObjectValues(responses.cachedByPackId, (cached) => ({
        ...cached,
        responses: {
          ...cached.responses,
          households: cached.responses.households.map((household) => ({
            ...household,
            profile: null,
          })),
          rsvps: cached.responses.rsvps.map(convertRsvp),
        },
      })),
      queuedRsvps: (responses.queuedRsvps ?? []).map((queued) => ({
        ...queued,
        values: convertRsvp(queued.values),
      })),
    },
  }
}

function convertRsvp(rsvp: Values): Values {
  return { ...rsvp, questionAnswer: '' }
}
