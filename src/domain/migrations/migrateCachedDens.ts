import type { HouseholdDen } from '../../generated/api'
import { DEFAULT_YEAR_START_MONTH } from '../dens/programYear'
import { convertToLocal } from '../time/localTime'
import { convertDenNames, type DenOwner } from './migrateDens'
import type { Values } from './MigrationSet'
import type { StoredState } from './StoredState'

type WithDens = Values & { dens: string[]; id: string }
type Caches = {
  feeds?: Record<string, { feed: Values & { events: WithDens[] } }>
  members?: { listsByPackId: Record<string, WithDens[]> }
  responses?: { cachedByPackId: Record<string, { responses: Values & { households: WithDens[] } }> }
}

const NO_POSITION = { ledDenIds: [], title: '' }
const YEAR_START = { yearStartMonth: DEFAULT_YEAR_START_MONTH }

/** Converts the den names in cached responses, which are shown until the next fetch replaces them. */
export function migrateCachedDens(state: StoredState, nowMs: number): StoredState {
  const { feeds, members, responses } = state as Caches
  const { packs, settings } = state
  const owners = packs.memberships.map((membership) => ({
    membership,
    names: membership.dens as string[],
    ownerId: membership.pack.id,
    referenceDate: convertToLocal(nowMs, membership.pack.timeZone).date,
  }))

  function mapByPack<Cached>(
    cachedByPackId: Record<string, Cached> | undefined,
    convert: (cached: Cached, owner: (typeof owners)[number]) => unknown,
  ): Values {
    const entries = owners.flatMap((owner) => {
      const cached = cachedByPackId?.[owner.ownerId]
      return cached ? [[owner.ownerId, convert(cached, owner)]] : []
    })
    return Object.fromEntries(entries)
  }

  return {
    ...state,
    settings: { ...settings, localProfile: { ...settings.localProfile, ...YEAR_START } },
    packs: {
      ...packs,
      memberships: owners.map(({ membership, names, ...owner }) => ({
        ...membership,
        ...NO_POSITION,
        dens: convertHouseholdDens(owner, names),
        pack: { ...membership.pack, ...YEAR_START },
      })),
    },
    feeds: mapByPack(feeds, ({ feed }, owner) => ({
      etag: '',
      feed: convertFeed(owner, feed, owner.names),
    })),
    members: {
      ...members,
      listsByPackId: mapByPack(members?.listsByPackId, (list, owner) =>
        list.map((member) => ({
          ...member,
          ...NO_POSITION,
          dens: convertHouseholdDens(owner, member.dens),
        })),
      ),
    },
    responses: {
      ...responses,
      cachedByPackId: mapByPack(responses?.cachedByPackId, (cached, owner) => {
        const households = cached.responses.households.map((household) => ({
          ...household,
          dens: convertHouseholdDens(owner, household.dens),
          mergedIds: [],
        }))
        const audiences = (feeds?.[owner.ownerId]?.feed.events ?? []).map((event) => ({
          eventIds: [event.id],
          householdIds: cached.responses.households
            .filter((household) => isEventForDens(event.dens, household.dens))
            .map(({ id }) => id),
        }))
        return { etag: '', responses: { ...cached.responses, audiences, households } }
      }),
    },
  }
}

function convertHouseholdDens(owner: DenOwner, names: string[]): HouseholdDen[] | null {
  const dens = convertDenNames(owner, names).map(({ id }) => ({ denId: id, scoutCount: 1 }))
  return dens.length > 0 ? dens : null
}

function convertFeed(owner: DenOwner, feed: { events: WithDens[] }, ownNames: string[]): Values {
  return {
    ...feed,
    dens: convertDenNames(owner, [...ownNames, ...feed.events.flatMap(({ dens }) => dens)]),
    events: feed.events.map(({ dens: names, ...event }) => ({
      ...event,
      denIds: convertDenNames(owner, names).map(({ id }) => id),
      isForHousehold: isEventForDens(names, ownNames),
    })),
  }
}

/** Returns true if version 1 showed the event on the household's Home. */
function isEventForDens(eventDens: string[], householdDens: string[]): boolean {
  return (
    eventDens.length === 0 ||
    householdDens.length === 0 ||
    eventDens.some((name) => householdDens.includes(name))
  )
}
