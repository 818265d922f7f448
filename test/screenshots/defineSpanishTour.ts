import type { Page } from '@playwright/test'

import { getPackNightDate } from '../../dev/demo/buildEvents'
import { TEST_ACCOUNTS } from '../../dev/logins/testAccounts'
import type { TestAccount } from '../../dev/seeding/TestApi'
import { addDays, convertToTimestamp } from '../../src/domain/time/localTime'
import {
  completeSignIn,
  getButton,
  getText,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

async function signInAndChooseSpanish(page: Page, account: TestAccount) {
  await signInFromWelcome(page, account)
  await tapTab(page, 'More')
  await tapButton(page, /^Settings/)
  await tapChip(page, 'Español')
}

async function captureTabs(page: Page, labelsByName: Record<string, RegExp | string>) {
  for (const [name, label] of Object.entries(labelsByName)) {
    await tapTab(page, label)
    await captureScreen(page, `spanish-${name}`)
  }
}

async function captureTarget(page: Page, label: RegExp | string, name: string) {
  await getButton(page, label).first().click()
  await captureScreen(page, `spanish-${name}`)
}

/** Requires the demo pack, before its pack night has been started. */
export function defineSpanishTour(timeZone: string) {
  test('Welcome and Join', async ({ page }) => {
    await page.goto('/')
    await captureTarget(page, 'Español', 'welcome')
    await captureTarget(page, 'Unirse a un pack', 'join')
  })

  test('the Spanish login switches an English app', async ({ page }) => {
    await page.goto('/')
    await tapButton(page, 'Sign in')
    await completeSignIn(page, TEST_ACCOUNTS.spanishParent.login)
    await getText(page, 'De tus líderes').waitFor()
    await captureScreen(page, 'spanish-login-home')
    await tapButton(page, /^Notificaciones/)
    await getText(page, 'Anuncio de Chris Okafor').waitFor()
    await captureScreen(page, 'spanish-login-notifications')
  })

  test("a leader's tabs", async ({ page }) => {
    await signInAndChooseSpanish(page, TEST_ACCOUNTS.leader)
    await captureScreen(page, 'spanish-settings')
    await tapButton(page, 'Atrás')
    await captureTabs(page, {
      'leader-home': 'Inicio',
      meetings: 'Reuniones',
      calendar: 'Calendario',
      month: /^Mes$/,
      year: 'Año',
      library: 'Biblioteca',
      pack: 'Pack',
    })
    await captureTarget(page, /Wolf \d+ scouts/, 'den')
  })

  test("a leader's event and meeting", async ({ page }) => {
    // Practice is offered long before the start, and saves nothing to the shared pack.
    await page.clock.setSystemTime(
      convertToTimestamp(addDays(getPackNightDate(timeZone), -1), '12:00', timeZone),
    )
    await signInAndChooseSpanish(page, TEST_ACCOUNTS.leader)
    await tapButton(page, 'Atrás')
    await tapTab(page, 'Calendario')
    await captureTarget(page, /Pinewood Derby/, 'leader-event')
    await tapButton(page, 'Atrás')
    await tapTab(page, 'Reuniones')
    await captureTarget(page, /Pack Night/, 'editor')
    await tapChip(page, /^Premios/)
    await captureScreen(page, 'spanish-awards')
    await captureTarget(page, 'Iniciar', 'start')
    await captureTarget(page, /^Ensayo/, 'live')
  })

  test("a leader's tools", async ({ page }) => {
    await signInAndChooseSpanish(page, TEST_ACCOUNTS.leader)
    await tapButton(page, 'Atrás')
    await captureTarget(page, /^Seguridad/, 'safety')
    await tapButton(page, 'Atrás')
    await captureTarget(page, /^Campamentos/, 'campouts')
    await tapButton(page, 'Atrás')
    await tapButton(page, /^Borradores/)
    await tapButton(page, /^Recordatorio/)
    await tapChip(page, 'Ambos')
    await captureScreen(page, 'spanish-draft')
    await tapButton(page, 'Atrás')
    await tapButton(page, 'Atrás')
    await tapTab(page, 'Pack')
    await tapButton(page, /^Cartel de inscripción/)
    await captureTabs(page, { poster: 'Ambos' })
  })

  test("a parent's tabs", async ({ page }) => {
    await signInAndChooseSpanish(page, TEST_ACCOUNTS.parent)
    await tapButton(page, 'Atrás')
    await captureScreen(page, 'spanish-parent-more')
    await captureTabs(page, { chat: 'Chat', 'parent-calendar': 'Calendario' })
    await captureTarget(page, /Pinewood Derby/, 'parent-event')
    await tapButton(page, 'Atrás')
    await captureTabs(page, { 'parent-home': 'Inicio' })
    await getText(page, 'En qué me anoté').evaluate((heading) => heading.scrollIntoView())
    await captureScreen(page, 'spanish-parent-signups')
  })
}
