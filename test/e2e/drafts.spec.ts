import {
  getButton,
  getField,
  getText,
  readShareSheet,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { getMessageField, openDrafts, openPackDrafts } from './support/draftActions'
import { expect, test } from './support/fixtures'

test('a reminder shares the family fields of the next event and the invite link', async ({
  api,
  page,
}) => {
  const leader = await openPackDrafts(api, page)

  await tapButton(page, /^Reminder/)
  await tapChip(page, 'Text or email')
  await tapButton(page, 'Share')

  const text = await readShareSheet(page)
  expect(text).toMatch(/Pack 214.*Pinewood Derby.*Where: School gym.*Cars weigh in.*Maria Lopez/s)
  expect(text).toContain(`/join/${leader.inviteCode}`)
  expect(text).not.toContain('Door code')
})

test('choosing another event replaces entered details after a confirmation', async ({
  api,
  page,
}) => {
  await openPackDrafts(api, page)
  await tapButton(page, /^Reminder/)
  await tapTab(page, 'Details')
  await getField(page, /^Where/).fill('Cafeteria')

  await tapButton(page, /Choose a different event/)
  await tapButton(page, /Winter Cabin Trip/)
  await tapButton(page, 'Replace')
  await tapButton(page, 'Preview message')

  await expect(getMessageField(page)).toHaveValue(/Winter Cabin Trip.*Where: Camp Alder\n\nPlease/s)
})

test.describe('without an account', () => {
  test.beforeEach(async ({ page }) => {
    await startWithoutAccount(page)
    await openDrafts(page)
    await tapButton(page, /^Welcome/)
    await getField(page, 'Pack number').fill('77')
  })

  test('a missing value blocks the message', async ({ page }) => {
    await getField(page, /^Event/).fill('Join Night')

    await tapTab(page, 'Message')

    await expect(getText(page, 'Fill this in to finish your message.')).toBeVisible()
    await expect(getField(page, 'When')).toBeFocused()
    await expect(getButton(page, 'Share')).toBeHidden()
  })

  test('the edited message is copied', async ({ page }) => {
    await tapButton(page, 'Preview message')
    await getMessageField(page).fill('Welcome, Tate family!')

    await tapButton(page, 'Copy')

    await expect
      .poll(() => page.evaluate('navigator.clipboard.readText()'))
      .toBe('Welcome, Tate family!')
  })

  test('the next draft has the pack number', async ({ page }) => {
    await tapButton(page, 'Preview message')
    await tapButton(page, 'Copy')
    await tapButton(page, 'Done')

    await tapButton(page, /^Thank-you/)

    await expect(getField(page, 'Pack number')).toHaveValue('77')
  })

  for (const [answer, expected] of [
    ['Keep my wording', /^Hello!$/],
    ['Rewrite', /^Welcome to Pack 78!/],
  ] as const) {
    test(`"${answer}" resolves a detail change after a message edit`, async ({ page }) => {
      await tapButton(page, 'Preview message')
      await getMessageField(page).fill('Hello!')
      await tapTab(page, 'Details')
      await getField(page, 'Pack number').fill('78')

      await tapButton(page, 'Preview message')
      await tapButton(page, answer)

      await expect(getMessageField(page)).toHaveValue(expected)
    })
  }
})
