import { screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import { DEFAULT_STARTER_SETTINGS } from '../../domain/packYear/starterYear'
import FieldsPackNight from './FieldsPackNight'

test("the ordinals' label names the selected weekday", async () => {
  await renderWithProviders(
    <FieldsPackNight onChange={jest.fn()} value={{ ...DEFAULT_STARTER_SETTINGS, weekday: 4 }} />,
    await openTestStore(),
  )

  expect(screen.getByText('Which Thursday of the month')).toBeOnTheScreen()
})
