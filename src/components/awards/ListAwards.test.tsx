import { fireEvent, screen } from '@testing-library/react-native'

import { buildAwardItem, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import { buildCreate } from '../../domain/records/changes'
import { saveChanges } from '../../redux/planning/planningThunks'
import BarAwardProgress from './BarAwardProgress'
import ListAwards from './ListAwards'

/** TouchArea creates a style array on each render, so a new array identifies a rendered row. */
function listRowStyles() {
  return screen.getAllByRole('checkbox').map((row) => row.props.style)
}

test('checking one scout among 500 awards renders one row', async () => {
  jest.useFakeTimers()
  const store = await openTestStore()
  const meeting = buildMeeting()
  const meetingId = meeting.id
  const scoutCreates = Array.from({ length: 250 }, () => buildScout()).flatMap((scout) => [
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ award: 'Bobcat', meetingId, scoutId: scout.id })),
    buildCreate('awardItem', buildAwardItem({ meetingId, scoutId: scout.id })),
  ])
  store.dispatch(saveChanges([buildCreate('meeting', meeting), ...scoutCreates]))
  await renderWithProviders(
    <ListAwards
      emptyState={<></>}
      header={<BarAwardProgress meetingId={meetingId} />}
      meetingId={meetingId}
      onEdit={jest.fn()}
    />,
    store,
  )
  const stylesBefore = listRowStyles()

  await fireEvent.press(screen.getAllByRole('checkbox')[3])

  expect(screen.getByText('2 of 500 given')).toBeOnTheScreen()
  expect(listRowStyles().filter((style) => !stylesBefore.includes(style))).toHaveLength(1)
})
