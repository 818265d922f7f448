import { screen } from '@testing-library/react-native'

import { buildBlock } from '../../../dev/seeding/records'
import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import RowConflict from './RowConflict'

async function renderConflict(kind, phoneValue, fileValues) {
  const conflict = { entry: { kind, value: { ...phoneValue, ...fileValues } }, key: '', phoneValue }
  return renderWithProviders(
    <RowConflict conflict={conflict} isReplaced={false} onToggle={() => {}} tables={{}} />,
    await openTestStore(),
  )
}

test("shows both values of a record's differing field", async () => {
  await renderConflict('block', buildBlock({ type: 'activity' }), { type: 'closing' })

  expect(screen.getAllByText(/^(Phone|File): /).map(({ props }) => props.children)).toEqual([
    'Phone: Activity',
    'File: Closing',
  ])
})

test('shows a differing setting', async () => {
  await renderConflict('profile', { name: 'Maple Grove', yearStartMonth: 6 }, { yearStartMonth: 8 })

  expect(screen.getByText(/^File: August/)).toBeOnTheScreen()
})
