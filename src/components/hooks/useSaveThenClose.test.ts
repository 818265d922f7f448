import { renderHook } from '@testing-library/react-native'

import { useSaveThenClose } from './useSaveThenClose'

async function renderSaveThenClose() {
  return (await renderHook(useSaveThenClose)).result.current
}

test('the screen closes in a later task than the save', async () => {
  const saveThenClose = await renderSaveThenClose()
  const closeScreen = jest.fn()

  const closing = saveThenClose(() => true, closeScreen)
  await Promise.resolve()
  expect(closeScreen).not.toHaveBeenCalled()

  await closing
  expect(closeScreen).toHaveBeenCalledTimes(1)
})

test('a second call before the screen closes saves nothing', async () => {
  const saveThenClose = await renderSaveThenClose()
  const saveEdit = jest.fn(() => true)

  await Promise.all([saveThenClose(saveEdit, jest.fn()), saveThenClose(saveEdit, jest.fn())])

  expect(saveEdit).toHaveBeenCalledTimes(1)
})

test('a rejected save leaves the screen open for another attempt', async () => {
  const saveThenClose = await renderSaveThenClose()
  const closeScreen = jest.fn()

  await saveThenClose(() => false, closeScreen)
  expect(closeScreen).not.toHaveBeenCalled()

  await saveThenClose(() => true, closeScreen)
  expect(closeScreen).toHaveBeenCalledTimes(1)
})
