import { createFakeCredential } from '../../dev/fakeApi/createFakeApi'
import { createPackWithGroup, postAnnouncement, postMessages } from '../../dev/seeding/chat'
import { createChecklist } from '../../dev/seeding/checklists'
import { buildDen } from '../../dev/seeding/dens'
import { createUnregisteredHousehold } from '../../dev/seeding/households'
import {
  buildAwardItem,
  buildBlocks,
  buildPublishedMeeting,
  buildScout,
} from '../../dev/seeding/records'
import { buildRsvpValues, createEventWithSheet } from '../../dev/seeding/responses'
import { pushRecords, TestApi } from '../../dev/seeding/TestApi'
import { previewInvite } from '../../src/api/packs'
import { claimSpot, saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import type { Services } from '../../src/global/services/Services'
import { signIn } from '../../src/redux/account/sessionThunks'
import { buildTrip, buildTripChanges } from '../support/campouts'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'

export type PackFixture = Awaited<ReturnType<typeof createPackFixture>>
export type Role = 'leader' | 'parent'

/** Creates a pack on the fake API, with data for every screen. */
export async function createPackFixture() {
  const api = new TestApi()
  const { channelId, leader, packId, parent } = await createPackWithGroup(api)
  const { event, sheet } = await createEventWithSheet(leader, 2, { packingList: ['Derby car'] })
  const { changes, meeting } = buildPublishedMeeting()
  const blocks = buildBlocks(meeting, [{ title: 'Flag Ceremony' }, { title: 'Knot Relay' }])
  const den = buildDen('Bear', leader.membership.pack)
  const scout = buildScout({ denId: den.id })
  const trip = buildTrip(3)
  await pushRecords(leader, [
    ...changes,
    ...blocks.map((block) => buildCreate('block', block)),
    buildCreate('den', den),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })),
    ...buildTripChanges(trip),
  ])
  const { checklist } = await createChecklist(leader, { title: 'Dues' }, [{ name: 'Pack dues' }])
  const household = await createUnregisteredHousehold(leader, { phoneNumber: '(612) 555-0143' })
  await saveOwnRsvp(parent.http, event.id, buildRsvpValues())
  await claimSpot(parent.http, sheet.id)
  await postMessages(api, leader, channelId, 'Bring a flashlight')
  const announcement = await postAnnouncement(leader, 'Start here', { isPinned: true })
  const invitePreview = await previewInvite((await api.createAdult()).http, leader.inviteCode)
  return {
    announcement,
    api,
    channelId,
    checklist,
    den,
    event,
    household,
    invitePreview,
    leader,
    meeting,
    packId,
    parent,
    scout,
    trip,
  }
}

/** Opens a store that is signed in as the pack's `role` and has synced. Requires fake timers. */
export async function openMemberStore(
  pack: PackFixture,
  role: Role,
  overrides?: Partial<Services>,
) {
  const identity = { requestCredential: () => createFakeCredential('google', pack[role].login) }
  const store = await openTestStore(
    createTestServices({ ...pack.api.connection, identity, ...overrides }),
  )
  await store.dispatch(signIn('google'))
  await jest.advanceTimersByTimeAsync(1000)
  return store
}
