import { fireEvent, screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import RowErrorLog from './RowErrorLog'

test('shares the logged entries as a file', async () => {
  const services = createTestServices()
  const shareFile = jest.spyOn(services.share, 'shareFile')
  services.logger.logWarning('storage', new RangeError())
  await renderWithProviders(<RowErrorLog />, await openTestStore(services))

  await fireEvent.press(screen.getByText('Share error log'))

  expect(shareFile.mock.lastCall?.[0].text).toContain('WARNING storage: RangeError')
})
