import {
  getButton,
  getField,
  getText,
  readShareSheet,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
} from './support/actions'
import {
  addScout,
  createRoster,
  openRoster,
  pickCsv,
  previewPastedRoster,
} from './support/awardActions'
import { expect, test } from './support/fixtures'

test(
  'offers the pack link after adding scouts',
  { tag: '@acceptance-10' },
  async ({ api, page }) => {
    const leader = await api.createLeader()
    await signInFromWelcome(page, leader)
    await openRoster(page)
    await addScout(page, 'Ava', 'r')
    await addScout(page, 'Ben', 'k')

    await tapButton(page, 'Back')

    await expect(getText(page, 'Share pack link with families?')).toBeVisible()
    await tapButton(page, 'Share link')
    expect(await readShareSheet(page)).toContain(leader.inviteCode)
  },
)

test.describe('without an account', () => {
  test.beforeEach(({ page }) => startWithoutAccount(page))

  test('the share prompt leads to creating a pack', async ({ page }) => {
    await openRoster(page)
    await addScout(page, 'Ava', 'r')

    await tapButton(page, 'Back')
    await tapButton(page, 'Create a pack')

    await expect(getField(page, 'Pack number')).toBeVisible()
  })

  test('leaving asks before discarding an entered name', async ({ page }) => {
    await openRoster(page)
    await getField(page, 'First name').fill('Ava')

    await tapButton(page, 'Back')
    await tapButton(page, 'Keep editing')

    await expect(getField(page, 'First name')).toHaveValue('Ava')
  })

  test('a second import adds nobody twice', async ({ page }) => {
    const text = 'Name,Den\nLiam Tarn,Wolves\nLiam Thorn,Wolves'
    await createRoster(page, text)
    await openRoster(page)

    await tapButton(page, 'Import scouts')
    await pickCsv(page, /^Choose a CSV file/, text)
    await tapButton(page, 'Done')

    await expect(getButton(page, 'Liam T.')).toHaveCount(2)
  })

  test('a matched row can be added as a different scout', async ({ page }) => {
    await createRoster(page, 'Robert Q, Wolf')
    await openRoster(page)
    await previewPastedRoster(page, 'Robert Quimby, Wolf')

    await tapButton(page, /A different scout$/)
    await tapButton(page, 'Add 1 scout')

    await expect(getButton(page, 'Robert Q.')).toHaveCount(2)
  })

  test('asks about a full name entered as the first name', async ({ page }) => {
    await openRoster(page)
    await getField(page, 'First name').fill('Ava Rookwood')
    await getField(page, 'Initial').fill('r')

    await tapButton(page, 'Add')
    await tapButton(page, 'Save as Ava R.')

    await expect(getButton(page, 'Ava R.')).toBeVisible()
  })

  test('moves several scouts to another den', async ({ page }) => {
    await createRoster(page, 'Wolf\nAva R\nBen K')
    await openRoster(page)

    await tapButton(page, 'Select')
    await tapButton(page, 'Select all, Wolf')
    await tapButton(page, 'Move to a den')
    await tapChip(page, 'Bear · 3rd grade')
    await tapButton(page, 'Move 2 scouts')

    await expect(getText(page, 'Bear · 2')).toBeVisible()
  })

  test('edits a scout', async ({ page }) => {
    await openRoster(page)
    await addScout(page, 'Ava', 'r')

    await tapButton(page, 'Ava R.')
    await getField(page, 'Initial').fill('é')
    await tapButton(page, 'Save')

    await expect(getButton(page, 'Ava É.')).toBeVisible()
  })
})
