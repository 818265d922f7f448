import { createUnregisteredHousehold } from '../../dev/seeding/households'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildUpdate } from '../../src/domain/records/changes'
import { getField, getText, tapButton, tapTab } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { openSnowDay, SNOW_REASON } from '../e2e/support/snowDay'
import { captureScreen } from './captureScreen'

test('a snow day', async ({ api, openPhone, page }) => {
  const { leader, packNight, wolfParent } = await openSnowDay(api, page)
  await createUnregisteredHousehold(leader, {
    name: 'Alexandria Montgomery-Fitzwilliam',
    phoneNumber: '612-555-0177',
  })
  await pushRecords(leader, [buildUpdate('event', packNight, { location: 'Fellowship hall' })])
  const parentPage = await openPhone(wolfParent)
  await getText(parentPage, 'New location').waitFor()
  await captureScreen(parentPage, 'parent-home-moved-event')
  await getText(page, 'Pack Night has changed').waitFor()
  await captureScreen(page, 'home-who-knows')
  await tapTab(page, 'Calendar')
  await captureScreen(page, 'calendar-cancel-today')
  await tapButton(page, 'Cancel today')
  await getField(page, 'Reason for families').fill(SNOW_REASON)
  await captureScreen(page, 'cancel-today')
  await page.context().setOffline(true)
  await tapButton(page, 'Cancel 2 events')
  await getText(page, '0 of 4').waitFor()
  await captureScreen(page, 'who-knows-offline')
  await tapButton(page, 'Mark told: Greg Novak')
  await page.context().setOffline(false)
  await getText(page, '2 of 4').waitFor()
  await captureScreen(page, 'who-knows')
  await tapButton(page, /Rosa Ibarra.*Not on the app/)
  await captureScreen(page, 'who-knows-contact')
  await tapButton(page, 'Mark as told')
  await tapButton(page, /Alexandria.*Not on the app/)
  await tapButton(page, 'Mark as told')
  await captureScreen(page, 'who-knows-everyone')
  await tapButton(page, /saw it in the app/)
  await captureScreen(page, 'who-knows-reached')
})
