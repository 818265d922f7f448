import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import InputStepper from '../forms/InputStepper'
import ButtonAction from './ButtonAction'
import { DOUBLE_TAP_TIMEOUT_MS } from './DoubleTapGuard'
import RowCheckbox from './RowCheckbox'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const POINT = { pageX: 100, pageY: 100 }

async function renderControls() {
  const onPress = jest.fn()
  await renderWithProviders(
    <>
      <ButtonAction label="Save" onPress={onPress} />
      <InputStepper label="Adults" max={9} min={0} onChange={onPress} value={1} />
      <RowCheckbox isChecked={false} onChange={onPress} title="Tent" />
    </>,
    await openTestStore(),
  )
  return {
    button: screen.getByRole('button', { name: 'Save' }),
    checkbox: screen.getByRole('checkbox'),
    onPress,
    stepper: screen.getAllByRole('button', { name: /Adults/ })[0]!,
  }
}

async function tapTwice(
  [first, second]: Parameters<typeof fireEvent.press>[0][],
  { intervalMs = 250, secondPoint = POINT } = {},
) {
  await fireEvent.press(first!, { nativeEvent: POINT })
  await act(() => jest.advanceTimersByTimeAsync(intervalMs))
  await fireEvent.press(second!, { nativeEvent: secondPoint })
}

test('a double tap presses a button once', async () => {
  const { button, onPress } = await renderControls()

  await tapTwice([button, button])

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('the second tap does not reach a control that appeared at the same point', async () => {
  const { button, checkbox, onPress } = await renderControls()

  await tapTwice([button, checkbox])

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('accepts a tap at another point at once', async () => {
  const { button, checkbox, onPress } = await renderControls()

  await tapTwice([button, checkbox], { intervalMs: 0, secondPoint: { pageX: 100, pageY: 144 } })

  expect(onPress).toHaveBeenCalledTimes(2)
})

test('accepts a tap at the same point after the timeout', async () => {
  const { button, onPress } = await renderControls()

  await tapTwice([button, button], { intervalMs: DOUBLE_TAP_TIMEOUT_MS })

  expect(onPress).toHaveBeenCalledTimes(2)
})

test.each(['stepper', 'checkbox'] as const)('a %s accepts rapid taps', async (name) => {
  const controls = await renderControls()

  await tapTwice([controls[name], controls[name]], { intervalMs: 0 })

  expect(controls.onPress).toHaveBeenCalledTimes(2)
})
