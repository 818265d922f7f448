import { i18n } from '../../src/global/translations/i18n'
import { languagePreferenceChanged } from '../../src/redux/settings/settingsSlice'
import { createPackFixture } from '../screens/createPackFixture'
import { STACK_CASES, TAB_CASES } from '../screens/screenCases'
import { launchMemberApp } from './launchMemberApp'
import { launchApp } from './support/AppDriver'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

const SCREEN_CASES = [
  ...Object.entries(TAB_CASES).map(([name, tabCase]) => ({
    ...tabCase,
    getParams: () => ({ screen: name }),
    name: 'Tabs',
    title: `the ${name} tab`,
  })),
  ...Object.entries(STACK_CASES).map(([name, stackCase]) => ({ ...stackCase, name, title: name })),
]

async function launchWithoutAccount(bundle) {
  const app = await launchApp(bundle)
  await app.pressControl(i18n.t('home.welcome.useWithoutAccount'))
  return app
}

async function expectIdleAfterEachTab(app) {
  for (const tab of app.listTabs().toReversed()) {
    const initialCommitCount = app.viewTree.commitCount
    await app.pressView(tab)

    expect(app.viewTree.commitCount).toBeGreaterThan(initialCommitCount)
    expect(await app.countIdleCommits()).toBe(0)
  }
}

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = readReleaseBundle(platform)

  test.each(SCREEN_CASES)('renders $title and becomes idle', async (screenCase) => {
    const { expectedText, getParams, name, prepareStore, role = 'leader' } = screenCase
    const pack = await createPackFixture()
    const app = await launchMemberApp(bundle, pack, role)
    prepareStore?.(app.store, pack)

    await app.openScreen(name, getParams?.(pack))

    expect(app.viewTree.getText()).toMatch(new RegExp(expectedText, `${expectedText.flags}m`))
    expect(await app.countIdleCommits()).toBe(0)
  })

  test('renders each screen that takes no parameters without an account', async () => {
    const app = await launchWithoutAccount(bundle)

    for (const { name } of SCREEN_CASES.filter(
      ({ getParams, role }) => !getParams && role !== 'parent',
    )) {
      await app.openScreen(name)

      const idleCommitCount = await app.countIdleCommits()
      expect({ errors: app.listErrors(), idleCommitCount, name }).toEqual({
        errors: [],
        idleCommitCount: 0,
        name,
      })
    }
  })

  test('formats Spanish dates and plurals', async () => {
    const pack = await createPackFixture()
    const app = await launchMemberApp(bundle, pack, 'leader')
    app.store.dispatch(languagePreferenceChanged('es'))

    await app.openScreen('MeetingEditor', { meetingId: pack.meeting.id })

    expect(app.viewTree.getText()).toMatch(/\d\s(de\s)?ene/)
    expect(app.viewTree.getText()).toContain('2 bloques')
  })

  test('becomes idle after each tab without an account', async () => {
    await expectIdleAfterEachTab(await launchWithoutAccount(bundle))
  })

  test.each(['leader', 'parent'])('becomes idle after each tab of a %s', async (role) => {
    await expectIdleAfterEachTab(await launchMemberApp(bundle, await createPackFixture(), role))
  })
})
