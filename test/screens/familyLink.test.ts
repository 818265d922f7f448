import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import type { TestAccount } from '../../dev/seeding/TestApi'
import { createPack, listMemberships } from '../../src/api/packs'
import { buildFamilyLink, buildInviteLink, parseJoinLink } from '../../src/domain/packs/inviteCode'
import { signOut } from '../../src/redux/account/sessionThunks'
import { packActivated } from '../../src/redux/packs/packsSlice'
import {
  createPackFixture,
  openMemberStore,
  type PackFixture,
  type Role,
} from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const APP_LINK_ORIGIN = 'https://denlight.example'

let pack: PackFixture
let familyCode: string

beforeEach(async () => {
  jest.mocked(Linking.addEventListener).mockClear()
  pack = await createPackFixture()
  familyCode = pack.parent.membership.familyCode
})

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null))

async function pressText(text: string) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function fillInviteField(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Invite code'), text)
}

async function renderScreen(account: TestAccount, name: string) {
  const store = await openMemberStore({ ...pack, parent: { ...pack.parent, ...account } }, 'parent')
  await renderRoutes(store, { name })
  return store
}

function launchWithFamilyLink(account: TestAccount, inviteCode?: string) {
  const link = buildFamilyLink(APP_LINK_ORIGIN, familyCode, inviteCode)
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link)
  return renderScreen(account, 'Welcome')
}

async function receiveLink(url = buildFamilyLink(APP_LINK_ORIGIN, familyCode, undefined)) {
  const { calls } = jest.mocked(Linking.addEventListener).mock
  await act(async () => calls.forEach(([, handleUrl]) => handleUrl({ url })))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function shareFamilyMessage(role: Role): Promise<string> {
  const share = { shareFile: jest.fn(), shareText: jest.fn() }
  const store = await openMemberStore(pack, role, { share })
  await renderRoutes(store, { name: 'MyFamily', params: { packId: pack.packId } })
  await pressText('Share code')
  return share.shareText.mock.lastCall[0]
}

async function listRelativeNames() {
  return (await listMemberships(pack.parent.http))[0]!.relativeNames
}

describe('the shared message', () => {
  test('of a parent links only the family code', async () => {
    expect(parseJoinLink(await shareFamilyMessage('parent'))).toEqual({
      familyCode,
      inviteCode: '',
    })
  })

  test('of a leader links both codes', async () => {
    expect(parseJoinLink(await shareFamilyMessage('leader'))).toEqual({
      familyCode: pack.leader.membership.familyCode,
      inviteCode: pack.leader.inviteCode,
    })
  })
})

describe('a spouse outside the pack', () => {
  let spouse: TestAccount

  beforeEach(async () => {
    spouse = await pack.api.createAdult('Casey Tate')
  })

  test("is asked for the pack's invite by a parent's link", async () => {
    await launchWithFamilyLink(spouse)

    expect(screen.getByText(/you also need the pack's invite/)).toBeOnTheScreen()
  })

  test("is asked for the pack's invite after pasting a parent's link", async () => {
    await renderScreen(spouse, 'PackJoin')

    await fillInviteField(`Tap https://denlight.example/join/family#${familyCode}`)

    expect(screen.getByText(/you also need the pack's invite/)).toBeOnTheScreen()
  })

  test('enters a family code only once, even in the invite field', async () => {
    await renderScreen(spouse, 'PackJoin')
    await fillInviteField(familyCode)
    await pressText('Join')

    await fillInviteField(pack.leader.inviteCode)
    await pressText('Join')
    await pressText('Join Pack 214')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })

  test('joins the household from a link with both codes', async () => {
    await launchWithFamilyLink(spouse, pack.leader.inviteCode)

    await pressText('Join')
    await pressText('Join Pack 214')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })

  test('is told how to join without a family code that has changed', async () => {
    familyCode = 'ZZZZ2222'
    await launchWithFamilyLink(spouse, pack.leader.inviteCode)

    await pressText('Join')
    await pressText('Join Pack 214')

    expect(screen.getByText(/has that code.*uncheck the box/)).toBeOnTheScreen()
  })

  test('has no pending family code after joining', async () => {
    const store = await launchWithFamilyLink(spouse, pack.leader.inviteCode)

    await pressText('Join')
    await pressText('Join Pack 214')

    expect(store.getState().packs.pendingFamilyCode).toBe('')
  })

  test('leaves no family code on the phone after signing out', async () => {
    const store = await launchWithFamilyLink(spouse)

    await act(() => store.dispatch(signOut()))

    expect(store.getState().packs.pendingFamilyCode).toBe('')
  })
})

describe('a spouse in the pack', () => {
  let spouse: TestAccount

  beforeEach(async () => {
    spouse = await pack.api.createParent(pack.leader, 'Casey Tate')
  })

  test("links households from a parent's link with one confirmation", async () => {
    await launchWithFamilyLink(spouse)

    await pressText('Link as one family')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })

  test('links households from a link with both codes', async () => {
    await launchWithFamilyLink(spouse, pack.leader.inviteCode)

    await pressText('Join')
    await pressText('Link as one family')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })

  test('has no pending family code after declining', async () => {
    const store = await launchWithFamilyLink(spouse)

    await fireEvent.press(screen.getByLabelText('Close'))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(store.getState().packs.pendingFamilyCode).toBe('')
  })

  test('is asked once after tapping the link twice', async () => {
    await launchWithFamilyLink(spouse)
    await receiveLink()

    await pressText('Link as one family')

    expect(screen.queryByText('Link as one family')).toBeNull()
  })

  test('links households while another pack is active', async () => {
    const otherMembership = await createPack(spouse.http, { number: '88', timeZone: 'UTC' })
    const store = await renderScreen(spouse, 'Tabs')
    await act(async () => store.dispatch(packActivated(otherMembership.pack.id)))
    await receiveLink()

    await pressText("I'm already in Pack 214")
    await pressText('Link as one family')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })

  test('needs no invite after entering the family code in the invite field', async () => {
    await renderScreen(spouse, 'PackJoin')
    await fillInviteField(familyCode)
    await pressText('Join')

    await pressText("I'm already in Pack 214")
    await pressText('Link as one family')

    expect(await listRelativeNames()).toEqual(['Casey Tate'])
  })
})

test("a spouse in another pack joins with a parent's link and then the invite", async () => {
  const spouse = await pack.api.createLeader('Casey Tate')
  await launchWithFamilyLink(spouse)
  await receiveLink(buildInviteLink(APP_LINK_ORIGIN, pack.leader.inviteCode))

  await pressText('Join')
  await pressText('Join Pack 214')

  expect(await listRelativeNames()).toEqual(['Casey Tate'])
})

test("a household's own link opens its screen without a question", async () => {
  await launchWithFamilyLink(pack.parent)

  expect(screen.getByText('Your family code')).toBeOnTheScreen()
  expect(screen.queryByText('Link as one family')).toBeNull()
})
