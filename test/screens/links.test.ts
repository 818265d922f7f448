import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { TAB_ROLE } from '../../src/components/kit/tabRoles'
import { TARGET_ROUTES } from '../../src/components/notifications/targetRoutes'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

describe.each(['leader', 'parent'] as const)('a %s', (role) => {
  afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null))

  test('has the target route of every notification kind', async () => {
    const store = await openMemberStore(await createPackFixture(), role)

    const navigation = await renderRoutes(store, { name: 'Tabs' })

    const targetNames = Object.values(TARGET_ROUTES).map(({ name }) => name)
    expect(navigation.getRootState().routeNames).toEqual(expect.arrayContaining(targetNames))
  })

  test('has the Calendar tab, which a notification about several events opens', async () => {
    const store = await openMemberStore(await createPackFixture(), role)

    await renderRoutes(store, { name: 'Tabs', params: { screen: 'Calendar' } })

    expect(screen.getByRole(TAB_ROLE, { name: 'Calendar', selected: true })).toBeOnTheScreen()
  })

  test('reaches PackJoin from an invite link', async () => {
    const store = await openMemberStore(await createPackFixture(), role)
    jest.mocked(Linking.getInitialURL).mockResolvedValue('denlight://join/ABCD2345')

    const navigation = await renderRoutes(store, { name: 'Tabs' })

    expect(navigation.getCurrentRoute()?.name).toBe('PackJoin')
  })
})
