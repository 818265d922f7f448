import { confirmAdult } from '../../src/api/accounts'
import { createPack, listMemberships, replacePackLogo } from '../../src/api/packs'
import { splitIntoBatches } from '../../src/domain/collections'
import { MAX_BATCH_SIZE } from '../../src/domain/limits'
import { buildCreate } from '../../src/domain/records/changes'
import type { Membership } from '../../src/generated/api'
import { PACK_INPUT, pushRecords, type TestAccount, type TestApi } from '../seeding/TestApi'
import { buildCampoutChanges } from './buildCampoutChanges'
import { buildDenPlanChanges } from './buildDenPlanChanges'
import { buildEvents } from './buildEvents'
import { buildLaterEventChanges } from './buildLaterEventChanges'
import { buildMeetingChanges } from './buildMeetingChanges'
import { buildPackLibraryChanges } from './buildPackLibraryChanges'
import { buildYearChanges } from './buildYearChanges'
import { createChecklists } from './createChecklists'
import { createConversations } from './createConversations'
import { createLibraryActivity } from './createLibraryActivity'
import { createMembers } from './createMembers'
import { createResponses } from './createResponses'
import { MARIA } from './households'
import { LOGO_BYTES } from './logo'
import { recordNoticeReceipts } from './recordNoticeReceipts'

/** Resolves to the leader login's membership, after creating the demo pack if there is none. */
export async function ensureDemoPack(
  api: TestApi,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<Membership> {
  const account = await api.signIn(MARIA)
  await confirmAdult(account.http)
  const [membership] = await listMemberships(account.http)
  return membership ?? createDemoPack(api, account, timeZone)
}

async function createDemoPack(
  api: TestApi,
  account: TestAccount,
  timeZone: string,
): Promise<Membership> {
  const membership = await createPack(account.http, { ...PACK_INPUT, timeZone })
  const leader = { ...account, membership, packId: membership.pack.id }
  const pack = await createMembers(api, leader)
  const events = buildEvents(membership.pack)
  const changes = [
    ...Object.values(events).map((event) => buildCreate('event', event)),
    ...buildMeetingChanges(events, membership.pack),
    ...buildDenPlanChanges(events.wolfMeeting, membership.pack),
    ...buildCampoutChanges(events.campout),
    ...buildPackLibraryChanges(membership.pack),
    ...buildYearChanges(events, membership.pack),
  ]
  for (const batch of splitIntoBatches(changes, MAX_BATCH_SIZE)) {
    await pushRecords(leader, batch)
  }
  await createResponses(pack, events)
  await pushRecords(leader, buildLaterEventChanges(events))
  await createChecklists(pack, events)
  await createConversations(pack, events)
  await recordNoticeReceipts(pack)
  await createLibraryActivity(pack)
  return { ...membership, pack: await replacePackLogo(leader.http, leader.packId, LOGO_BYTES) }
}
