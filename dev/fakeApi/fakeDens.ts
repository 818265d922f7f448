import { groupBy, sumBy } from '../../src/domain/collections'
import { type DenDirectory, listDenChoices } from '../../src/domain/dens/denDirectory'
import { listHouseholdDenIds } from '../../src/domain/dens/householdDens'
import { applyChanges } from '../../src/domain/records/applyChanges'
import { buildCreate } from '../../src/domain/records/changes'
import { getRecord, listRecords } from '../../src/domain/records/tables'
import { convertToLocal, type LocalDate } from '../../src/domain/time/localTime'
import type { Den, Event } from '../../src/generated/api'
import {
  type FakeBackend,
  type FakeMember,
  type FakePack,
  getCurrentTables,
  rejectRequest,
} from './FakeBackend'
import { getFakeResponses } from './fakeResponses'

export function listFakeDens(pack: FakePack): Den[] {
  return [...listRecords(getCurrentTables(pack), 'den')]
}

export function getDenDirectory(pack: FakePack): DenDirectory {
  const { id: packId, yearStartMonth } = pack.profile
  return { dens: listFakeDens(pack), packId, yearStartMonth }
}

export function getPackDate(pack: FakePack): LocalDate {
  return convertToLocal(Date.now(), pack.profile.timeZone).date
}

/** Creates those of `denIds` that a picker offers for a rank without a den. */
export function ensureDens(backend: FakeBackend, pack: FakePack, denIds: readonly string[]): void {
  const choices = listDenChoices(getDenDirectory(pack), getPackDate(pack))
  for (const denId of denIds.filter((id) => !getRecord(getCurrentTables(pack), 'den', id))) {
    const den = choices.find(({ id }) => id === denId) ?? rejectRequest(404, 'den_unknown')
    pack.history.push(applyChanges(getCurrentTables(pack), [buildCreate('den', den)]))
    backend.publishPackChange(pack.profile.id, 'records', 'feed')
  }
}

/** Moves the households and leaders of each merged den to the den that it was merged into. */
export function moveMergedDenMembers(backend: FakeBackend, pack: FakePack): void {
  const getCurrentId = (denId: string): string =>
    getRecord(getCurrentTables(pack), 'den', denId)?.mergedIntoId ?? denId
  for (const member of backend.listMembers(pack.profile.id)) {
    const denIds = [...listHouseholdDenIds(member.dens), ...member.ledDenIds]
    if (denIds.some((denId) => getCurrentId(denId) !== denId)) {
      const groups = [...groupBy(member.dens ?? [], ({ denId }) => getCurrentId(denId))]
      member.dens &&= groups.map(([denId, dens]) => ({
        denId,
        scoutCount: sumBy(dens, (den) => den.scoutCount),
      }))
      member.ledDenIds = [...new Set(member.ledDenIds.map(getCurrentId))]
      backend.publishPackChange(pack.profile.id, 'members')
    }
  }
}

/** Implements the server's is_event_for_household. */
export function isEventForHousehold(
  backend: FakeBackend,
  event: Event,
  household: Pick<FakeMember, 'dens' | 'householdId' | 'pack'>,
): boolean {
  const adults = [...backend.members].filter(
    ({ householdId }) => householdId === household.householdId,
  )
  const denIds = [
    ...listHouseholdDenIds(household.dens),
    ...adults.flatMap((adult) => adult.ledDenIds),
  ]
  const { claims, rsvps } = getFakeResponses(household.pack)
  const tables = getCurrentTables(household.pack)
  const respondedEventIds = [
    ...rsvps
      .filter(({ answer, householdId }) => householdId === household.householdId && answer !== 'no')
      .map(({ eventId }) => eventId),
    ...claims
      .filter((claim) => (claim.member ?? claim).householdId === household.householdId)
      .map(({ sheetId }) => getRecord(tables, 'signupSheet', sheetId)?.eventId),
  ]
  return (
    event.denIds.length === 0 ||
    household.dens === null ||
    event.denIds.some((denId) => denIds.includes(denId)) ||
    respondedEventIds.includes(event.id)
  )
}
