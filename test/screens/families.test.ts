import { act, fireEvent, screen } from '@testing-library/react-native'

import { createChecklist } from '../../dev/seeding/checklists'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { pushRecords } from '../../dev/seeding/TestApi'
import { listMembers } from '../../src/api/members'
import { leavePack, listMemberships, updateOwnPhoneNumber } from '../../src/api/packs'
import { saveOwnRsvp } from '../../src/api/responses'
import { buildUpdate } from '../../src/domain/records/changes'
import { exportBackup } from '../../src/redux/backup/backupThunks'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function pressText(text) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function renderLeaderScreen(pack, name, params = { packId: pack.packId }) {
  await renderRoutes(await openMemberStore(pack, 'leader'), { name: 'Tabs' }, { name, params })
}

function createShareService() {
  return { shareFile: jest.fn(), shareText: jest.fn() }
}

describe('members', () => {
  test('a leader removes a member who has left', async () => {
    const pack = await createPackFixture()
    await leavePack(pack.parent.http, pack.packId)
    await renderLeaderScreen(pack, 'MemberActivity')

    await pressText(/^Left at/)
    await pressText('Remove from pack')
    await pressText('Remove')

    expect((await listMembers(pack.leader.http, pack.packId)).at(-1)).toMatchObject({
      displayName: 'Jordan Tate',
      isBanned: true,
    })
  })

  test("removing a family's only adult warns that answers and spots go", async () => {
    await renderLeaderScreen(await createPackFixture(), 'MemberSearch')

    await pressText('Jordan Tate')
    await pressText('Remove from pack')

    expect(
      screen.getByText(/RSVPs and checklist marks are deleted.*spots open up/),
    ).toBeOnTheScreen()
  })

  test('the member sheet leads with Message, dens and title, and ends with roles', async () => {
    await renderLeaderScreen(await createPackFixture(), 'MemberSearch')

    await pressText('Jordan Tate')

    expect(screen.getByLabelText('Jordan Tate')).toHaveTextContent(
      /^Jordan TateMessageFamily's dens.*Title and dens led.*Make co-leaderRemove from pack$/,
    )
  })

  test("pasting the app's family-code message enters its code", async () => {
    const pack = await createPackFixture()
    const share = createShareService()
    const store = await openMemberStore(pack, 'parent', { share })
    await renderRoutes(store, { name: 'MyFamily', params: { packId: pack.packId } })
    await pressText('Share code')
    await pressText('Enter a family code')

    await fireEvent.changeText(
      screen.getByLabelText('Family code'),
      share.shareText.mock.lastCall[0],
    )

    expect(screen.getByDisplayValue(pack.parent.membership.familyCode)).toBeOnTheScreen()
  })

  test('"Pack 42" is saved as the number 42', async () => {
    const pack = await createPackFixture()
    await renderLeaderScreen(pack, 'PackEditor')

    await fireEvent.changeText(screen.getByLabelText('Pack number'), 'Pack 42')
    await pressText('Save')

    expect(await listMemberships(pack.leader.http)).toMatchObject([{ pack: { number: '42' } }])
  })
})

describe('the RSVP list', () => {
  test('No reply lists a family without the app', async () => {
    const pack = await createPackFixture()
    await renderLeaderScreen(pack, 'EventReplies', { eventId: pack.event.id })

    await pressText(/^No reply/)

    expect(screen.getByRole('button', { name: /^Rosa Ibarra/ })).toBeOnTheScreen()
  })

  test('a canceled event does not offer to answer for a family', async () => {
    const pack = await createPackFixture()
    const canceledAt = new Date().toISOString()
    await pushRecords(pack.leader, [buildUpdate('event', pack.event, { canceledAt })])

    await renderLeaderScreen(pack, 'EventReplies', { eventId: pack.event.id })

    expect(screen.getByText('Jordan Tate')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Jordan Tate/ })).not.toBeOnTheScreen()
  })
})

describe('checklists', () => {
  test('a reminder names the families that it cannot reach', async () => {
    const pack = await createPackFixture()
    await renderLeaderScreen(pack, 'PackChecklist', { checklistId: pack.checklist.id })

    await pressText(/^Remind \d about “Pack dues”/)

    expect(screen.getByText(/yourself: Rosa Ibarra/)).toBeOnTheScreen()
  })

  test("Parent home lists what is missing from the pack's checklist", async () => {
    await renderRoutes(await openMemberStore(await createPackFixture(), 'parent'), { name: 'Tabs' })

    expect(screen.getByText('Pack dues')).toBeOnTheScreen()
  })

  test.each([
    ['yes', 1],
    ['no', 0],
  ])('a family that answered %s is asked for %d fees', async (answer, expectedCount) => {
    const pack = await createPackFixture()
    await createChecklist(pack.leader, { eventId: pack.event.id }, [{ name: 'Race fee' }])
    await saveOwnRsvp(pack.parent.http, pack.event.id, buildRsvpValues({ answer }))

    await renderRoutes(await openMemberStore(pack, 'parent'), {
      name: 'FamilyChecklists',
      params: {},
    })

    expect(screen.queryAllByText('Race fee')).toHaveLength(expectedCount)
  })
})

test("an export has the checklists, and no family's name, link or phone number", async () => {
  const pack = await createPackFixture()
  await updateOwnPhoneNumber(pack.leader.http, pack.packId, '(612) 555-0141')
  await updateOwnPhoneNumber(pack.parent.http, pack.packId, '(612) 555-0142')
  const share = createShareService()
  const store = await openMemberStore(pack, 'leader', { share })

  await store.dispatch(exportBackup([pack.packId]))

  const { text } = share.shareFile.mock.lastCall[0]
  expect(text).toContain('Pack dues')
  expect(text).not.toMatch(/Ibarra|\/families\/|\(612\)/)
})

test('giving a parent a den to lead offers to make them a co-leader', async () => {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'leader')
  await renderRoutes(store, { name: 'MemberSearch', params: { packId: pack.packId } })

  for (const text of ['Jordan Tate', 'Title and dens led', '3rd grade', 'Save', 'Make co-leader']) {
    await fireEvent.press(screen.getByText(text))
    await act(() => jest.advanceTimersByTimeAsync(1000))
  }

  expect(await listMemberships(pack.parent.http)).toMatchObject([
    { ledDenIds: [pack.den.id], role: 'coleader' },
  ])
})
