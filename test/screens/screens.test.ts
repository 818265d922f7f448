import { screen } from '@testing-library/react-native'

import { RootStack } from '../../src/navigation/RootStack'
import { Tabs } from '../../src/navigation/Tabs'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { listUnwrappableRows } from './listUnwrappableRows'
import { renderRoutes } from './renderRoutes'
import { type ScreenCase, STACK_CASES, TAB_CASES } from './screenCases'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const logWarning = jest.fn()

beforeEach(() => {
  logWarning.mockClear()
  jest.spyOn(console, 'error').mockImplementation(logWarning)
  jest.spyOn(console, 'warn').mockImplementation(logWarning)
})

async function renderCase(name: string, { getParams, prepareStore, role = 'leader' }: ScreenCase) {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, role)
  prepareStore?.(store, pack)
  await renderRoutes(store, { name, params: getParams?.(pack) })
}

test('every tab has a case', () => {
  expect(new Set(Object.keys(TAB_CASES))).toEqual(new Set(Object.keys(Tabs.config.screens)))
})

test('every stack screen has a case', () => {
  const groups = [RootStack.config, ...Object.values(RootStack.config.groups)]
  const screenNames = groups.flatMap(({ screens }) => Object.keys(screens))

  expect(new Set(Object.keys(STACK_CASES))).toEqual(new Set(screenNames))
})

test.each(Object.entries(TAB_CASES))(
  'renders the %s tab without a warning',
  async (name, tabCase) => {
    await renderCase('Tabs', { ...tabCase, getParams: () => ({ screen: name }) })

    expect(logWarning.mock.calls).toEqual([])
    expect(listUnwrappableRows()).toEqual([])
    expect(screen.getAllByText(tabCase.expectedText)).not.toHaveLength(0)
  },
)

test.each(Object.entries(STACK_CASES))('renders %s without a warning', async (name, screenCase) => {
  await renderCase(name, screenCase)

  expect(logWarning.mock.calls).toEqual([])
  expect(listUnwrappableRows()).toEqual([])
  expect(screen.getAllByText(screenCase.expectedText)).not.toHaveLength(0)
})
