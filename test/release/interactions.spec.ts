import { buildScout } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { i18n } from '../../src/global/translations/i18n'
import { saveDisplayName } from '../../src/redux/account/sessionThunks'
import { createPackFixture } from '../screens/createPackFixture'
import { launchMemberApp } from './launchMemberApp'
import { launchApp } from './support/AppDriver'
import { SAFE_AREA_INSETS } from './support/Device'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

const KEYBOARD_FRAME = { height: 300, screenX: 0, screenY: 552, width: 393 }

let pack

beforeEach(async () => {
  pack = await createPackFixture()
})

function findRefreshControl(app) {
  return app.viewTree.listViews().find(({ name }) => name.includes('Refresh'))
}

function hasBottomInset(app) {
  return app.viewTree
    .listViews()
    .some(({ props }) => props.paddingBottom === SAFE_AREA_INSETS.bottom)
}

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = readReleaseBundle(platform)

  test.each(['leader', 'parent'])(
    "pressing any of a %s's tabs again scrolls it to the top",
    async (role) => {
      const app = await launchMemberApp(bundle, pack, role)

      for (const tab of app.listTabs()) {
        await app.pressView(tab)
        const commandCount = app.viewTree.commands.length
        await app.pressView(tab)

        expect(app.viewTree.commands.slice(commandCount)).toEqual([
          { args: [0, 0, true], name: 'scrollTo' },
        ])
      }
    },
  )

  test('a hidden tab renders a change only when it is selected', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    const [homeTab, meetingsTab] = app.listTabs()
    await app.pressView(meetingsTab)
    app.store.dispatch(saveDisplayName('Priya Shah'))
    expect(await app.countIdleCommits()).toBe(0)

    await app.pressView(homeTab)

    expect(app.viewTree.getText()).toContain('Priya')
  })

  test('pulling a list down fetches a change that the socket missed', async () => {
    const connection = { ...pack.api.connection, openSocket: () => ({ close() {}, send() {} }) }
    const app = await launchMemberApp(bundle, pack, 'leader', { connection })
    await app.openScreen('Scouts')
    await pushRecords(pack.leader, [buildCreate('scout', buildScout({ firstName: 'Noor' }))])

    app.viewTree.sendEvent(findRefreshControl(app), 'topRefresh')
    await app.settleApp()

    expect(app.viewTree.getText()).toContain('Noor')
    expect(findRefreshControl(app).props.refreshing).toBe(false)
  })

  test('the keyboard replaces the bottom inset', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    await app.openScreen('Channel', { channelId: pack.channelId })
    expect(hasBottomInset(app)).toBe(true)

    app.emitEvent(platform === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: KEYBOARD_FRAME,
    })
    await app.settleApp()

    expect(hasBottomInset(app)).toBe(false)
  })

  test.each([
    [300, true],
    [900, false],
  ])('an announcement at y = %d counts as seen: %s', async (y, isSeen) => {
    const app = await launchMemberApp(bundle, pack, 'parent', { viewFrame: [0, y, 393, 100] })

    await app.openScreen('Channel', { channelId: pack.announcement.channelId })
    await app.settleApp()

    expect(app.store.getState().notices.seenIds.includes(pack.announcement.id)).toBe(isSeen)
  })
})

test("Android's back button closes a sheet, and leaves its screen open", async () => {
  const app = await launchMemberApp(readReleaseBundle('android'), pack, 'leader')
  await app.openScreen('DenProgress', { denId: pack.den.id })
  const screenText = app.viewTree.getText()
  await app.pressControl(i18n.t('progress.csv.open'))
  expect(app.viewTree.getText()).toContain(i18n.t('progress.csv.title'))

  app.emitEvent('hardwareBackPress', undefined)
  await app.settleApp()

  expect(app.viewTree.getText()).toBe(screenText)
  expect(app.nativeModules.listCalls('DeviceEventManager.invokeDefaultBackPressHandler')).toEqual(
    [],
  )
})

test("VoiceOver hears a sheet's title, and then its error", async () => {
  const app = await launchApp(readReleaseBundle('ios'))

  await app.signInWithGoogle({ googleIosClientId: '', googleWebClientId: '' })

  const calls = app.nativeModules.listCalls(
    'AccessibilityManager.announceForAccessibilityWithOptions',
  )
  expect(calls.map(([message]) => message)).toEqual([
    i18n.t('account.signInTitle'),
    i18n.t('errors.provider_not_configured'),
  ])
})
