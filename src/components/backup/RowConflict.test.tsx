import { screen } from '@testing-library/react-native'

import { buildBlock, buildEvent } from '../../../dev/seeding/records'
import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import { applyChanges } from '../../domain/records/applyChanges'
import { buildCreate } from '../../domain/records/changes'
import RowConflict from './RowConflict'

async function renderConflict(kind, phoneValue, fileValues, tables = {}) {
  const conflict = { entry: { kind, value: { ...phoneValue, ...fileValues } }, key: '', phoneValue }
  return renderWithProviders(
    <RowConflict conflict={conflict} isReplaced={false} onToggle={() => {}} tables={tables} />,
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

test.each(['campout', 'meeting'])("names an untitled %s by its event's title", async (kind) => {
  const event = buildEvent({ title: 'Fall Campout' })

  await renderConflict(
    kind,
    { eventId: event.id },
    {},
    applyChanges({}, [buildCreate('event', event)]),
  )

  expect(screen.getByText('Fall Campout')).toBeOnTheScreen()
})
