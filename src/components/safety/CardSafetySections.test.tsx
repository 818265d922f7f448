import { NavigationContainer } from '@react-navigation/native'
import { render, screen } from '@testing-library/react-native'

import { getSafetySection } from '../../domain/safety/safetyReference'
import CardSafetySections from './CardSafetySections'

test("a section's summary has no line limit", async () => {
  const section = getSafetySection('choking')

  await render(<CardSafetySections sections={[section]} />, { wrapper: NavigationContainer })

  expect(screen.getByText(section.summary).props.numberOfLines).toBeUndefined()
})
