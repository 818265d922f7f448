import { groupBy, sortBy } from '../../src/domain/collections'
import { listRecords } from '../../src/domain/records/tables'
import { upsertRsvp } from '../../src/domain/responses/rsvp'
import type {
  ChecklistColumn,
  FamilyChecklist,
  HouseholdRsvp,
  RespondingHousehold,
} from '../../src/generated/api'
import { type FakeBackend, type FakeMember, getCurrentTables } from './FakeBackend'
import { type FakeHousehold, listRelatives, mergeHouseholdDetails } from './fakeMemberships'
import { getFakeResponses } from './fakeResponses'

/** Merges the household of `member` into `target`, with its adults, dens and RSVPs. */
export function mergeHousehold(
  backend: FakeBackend,
  member: FakeMember,
  target: FakeHousehold,
): void {
  const { familyCode, householdId } = target
  const sourceId = member.householdId
  const mergedIds = [
    sourceId,
    ...backend.listMergedIds(sourceId),
    ...backend.listMergedIds(householdId),
  ]
  backend.mergedIdsByHouseholdId.set(householdId, mergedIds)
  const responses = getFakeResponses(member.pack)
  responses.rsvps = responses.rsvps
    .map((rsvp) => (rsvp.householdId === sourceId ? { ...rsvp, householdId } : rsvp))
    .reduce<HouseholdRsvp[]>(upsertRsvp, [])
  for (const adult of [member, ...listRelatives(backend, member)]) {
    Object.assign(adult, { familyCode, householdId })
  }
  mergeHouseholdDetails(backend, member)
  backend.publishPackChange(member.pack.profile.id, 'members', 'feed')
}

export function serializeHouseholds(backend: FakeBackend, packId: string): RespondingHousehold[] {
  const groups = groupBy(backend.listMembers(packId), ({ householdId }) => householdId)
  return [
    ...[...groups].map(([id, adults]) => ({
      id,
      memberNames: adults.map(({ user }) => user.displayName),
      profile: null,
      dens: adults[0]?.dens ?? null,
      mergedIds: backend.listMergedIds(id),
    })),
    ...backend.listUnregisteredHouseholds(packId).map(({ dens, householdId, profile }) => ({
      id: householdId,
      memberNames: [],
      profile,
      dens,
      mergedIds: [],
    })),
  ]
}

export function isMemberChecked(
  backend: FakeBackend,
  column: ChecklistColumn,
  { householdId }: FakeMember,
): boolean {
  return [householdId, ...backend.listMergedIds(householdId)].some((id) =>
    column.checkedHouseholdIds.includes(id),
  )
}

export function serializeFamilyChecklists(
  backend: FakeBackend,
  reader: FakeMember,
): FamilyChecklist[] {
  const tables = getCurrentTables(reader.pack)
  const columns = sortBy(listRecords(tables, 'checklistColumn'), ({ order }) => order)
  return listRecords(tables, 'checklist').flatMap(({ eventId, id, title }) => {
    const items = columns
      .filter(({ checklistId, isForFamilies }) => checklistId === id && isForFamilies)
      .map((column) => ({
        id: column.id,
        name: column.familyLabel || column.name,
        isChecked: isMemberChecked(backend, column, reader),
      }))
    return items.length > 0 ? [{ id, eventId, title, items }] : []
  })
}
