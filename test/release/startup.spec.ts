import { buildPlanMeeting, buildWolfYear, getProgramYearDate } from '../../dev/seeding/progress'
import { getMemberKey, pushRecords } from '../../dev/seeding/TestApi'
import { updateMemberPosition } from '../../src/api/members'
import { listPlans } from '../../src/domain/adventures/adventurePlans'
import { createPackFixture } from '../screens/createPackFixture'
import { prepareInstallation } from './launchMemberApp'
import { launchApp } from './support/AppDriver'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

function listEvaluatedScreensAndContent(app) {
  return app.runtime.evaluatedPaths.filter(
    // The error boundaries hold their fallback screens from the start.
    (modulePath) =>
      /^(content|src\/screens)\//.test(modulePath) && !modulePath.includes('/recovery/'),
  )
}

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = readReleaseBundle(platform)

  test('the first launch evaluates only Welcome', async () => {
    const app = await launchApp(bundle)

    expect(listEvaluatedScreensAndContent(app)).toEqual(['src/screens/welcome/Welcome.tsx'])
  })

  test('a launch in English evaluates no Spanish file', async () => {
    const app = await launchApp(bundle)

    expect(app.runtime.evaluatedPaths.join()).not.toContain('translations/es/')
  })

  test.each([
    ['leader', 'src/screens/home/LeaderHome.tsx'],
    ['parent', 'src/screens/family/ParentHome.tsx'],
  ])("a %s's launch evaluates only %s", async (role, homePath) => {
    const installation = await prepareInstallation(bundle, await createPackFixture(), role)

    const app = await launchApp(bundle, installation)

    expect(listEvaluatedScreensAndContent(app)).toEqual([homePath])
  })

  test("a den leader's launch evaluates no content for a planned year", async () => {
    const pack = await createPackFixture()
    const { leader } = pack
    const { changes, den } = buildWolfYear(leader.membership.pack)
    const [plan] = listPlans('bobcat-wolf')
    const nextMeeting = buildPlanMeeting({ date: getProgramYearDate(1), dens: [den], plan })
    await pushRecords(leader, [...changes, ...nextMeeting.changes])
    await updateMemberPosition(leader.http, getMemberKey(leader), {
      ledDenIds: [den.id],
      title: '',
    })

    const app = await launchApp(bundle, await prepareInstallation(bundle, pack, 'leader'))

    expect(app.viewTree.getText()).toContain(plan.title)
    expect(listEvaluatedScreensAndContent(app)).toEqual(['src/screens/home/LeaderHome.tsx'])
  })

  test('a launch in the background opens the socket only when the app becomes active', async () => {
    const installation = await prepareInstallation(bundle, await createPackFixture(), 'leader')
    const app = await launchApp(bundle, { ...installation, appState: 'background' })
    await app.setAppState('inactive')
    expect(app.nativeModules.listCalls('WebSocketModule.connect')).toHaveLength(0)

    await app.setAppState('active')

    expect(app.nativeModules.listCalls('WebSocketModule.connect')).toHaveLength(1)
  })

  test.each([
    'node_modules/css-tree/',
    'node_modules/moment-timezone/data/',
    'node_modules/react-native-paper/lib/module/index.js',
  ])('the bundle omits %s', (pathPrefix) => {
    expect(bundle.modulePaths.filter((modulePath) => modulePath.startsWith(pathPrefix))).toEqual([])
  })
})
