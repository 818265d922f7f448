import { buildEvent } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { i18n } from '../../src/global/translations/i18n'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { createPackFixture } from '../screens/createPackFixture'
import { launchMemberApp } from './launchMemberApp'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

const LINKING_MODULES = { android: 'IntentAndroid', ios: 'LinkingManager' }

let pack

beforeEach(async () => {
  pack = await createPackFixture()
})

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = readReleaseBundle(platform)

  function listOpenedUrls(app) {
    return app.nativeModules.listCalls(`${LINKING_MODULES[platform]}.openURL`).flat()
  }

  test('shares the invite link as text', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    await app.openScreen('Tabs', { screen: 'Pack' })

    await app.pressControl(i18n.t('packs.invite.shareLink'))

    expect(app.nativeModules.listCalls('RNShare.open')).toMatchObject([
      [{ message: expect.stringContaining(`/join/${pack.leader.inviteCode}`) }],
    ])
  })

  test('prints by sharing a PDF of letter size from the cache directory', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    await app.openScreen('PacketPreview', { eventId: pack.trip.event.id })

    await app.pressControl(i18n.t('printing.print'))

    expect(app.nativeModules.listCalls('HtmlToPdf.convert')).toMatchObject([
      [{ height: 792, html: expect.stringContaining(pack.trip.event.title), width: 612 }],
    ])
    const url = expect.stringMatching(/^file:\/\/\/cache\/.+\.pdf$/)
    expect(app.nativeModules.listCalls('RNShare.open')).toMatchObject([
      [{ type: 'application/pdf', ...(platform === 'ios' ? { urls: [url] } : { url }) }],
    ])
  })

  test("shares a den's progress as a CSV file from the cache directory", async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    await app.openScreen('DenProgress', { denId: pack.den.id })

    await app.pressControl(i18n.t('progress.csv.open'))
    await app.pressControl(i18n.t('progress.csv.confirm'))

    const filePath = '/cache/progress-bear-2026.csv'
    const url = `file://${filePath}`
    expect(app.nativeModules.listCalls('FileAccess.writeFile')).toEqual([
      [filePath, expect.stringContaining('"Ava","R"'), 'utf8'],
    ])
    expect(app.nativeModules.listCalls('RNShare.open')).toMatchObject([
      [{ type: 'text/csv', ...(platform === 'ios' ? { urls: [url] } : { url }) }],
    ])
  })

  test("opens an event's location in the maps app", async () => {
    const event = buildEvent({ location: 'Elm & 5th' })
    await pushRecords(pack.leader, [buildCreate('event', event)])
    const app = await launchMemberApp(bundle, pack, 'parent')
    await app.openScreen('EventDetail', { eventId: event.id })

    await app.pressControl(i18n.t('events.location.label', { location: event.location }))

    const searchUrl = platform === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'
    expect(listOpenedUrls(app)).toEqual([`${searchUrl}?q=Elm%20%26%205th`])
  })

  test('opens a text message with the news of a cancellation', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    app.store.dispatch(cancelEvent(pack.event, 'Snow'))
    await app.openScreen('WhoKnows', { eventIds: [pack.event.id] })

    await app.pressControl(i18n.t('notices.contact.text', { name: 'Rosa Ibarra' }))

    const [url] = listOpenedUrls(app)
    expect(url).toContain(`sms:6125550143${platform === 'ios' ? '&' : '?'}body=`)
    expect(url).toContain('Snow')
  })

  test('an invite link from another app opens Join', async () => {
    const app = await launchMemberApp(bundle, pack, 'parent')

    app.emitEvent('url', { url: 'denlight://join/ABCD2345' })
    await app.settleApp()

    expect(app.viewTree.getText()).toContain('Join a pack')
  })
})
