import { getButton, getText, restartApp, tapButton, tapChip, tapTab } from './support/actions'
import { expect, test } from './support/fixtures'

test.use({ locale: 'es-MX' })

test("a chosen language replaces the phone's at once, and persists", async ({ page }) => {
  await page.goto('/')
  await expect(getButton(page, 'Usar sin cuenta')).toBeVisible()

  await tapButton(page, 'English')
  await tapButton(page, 'Use without account')
  await restartApp(page)
  await expect(getText(page, 'Nothing planned yet')).toBeVisible()

  await tapTab(page, 'More')
  await tapButton(page, /^Settings/)
  await tapChip(page, 'Español')
  await tapButton(page, 'Atrás')
  await tapTab(page, 'Inicio')
  await expect(getText(page, 'Aún no hay nada planeado')).toBeVisible()
})
