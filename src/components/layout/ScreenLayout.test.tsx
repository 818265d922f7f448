import { NavigationContainer } from '@react-navigation/native'
import { screen } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { renderWithProviders } from '../../../test/support/renderWithProviders'
import { openTestStore } from '../../../test/support/testStore'
import ScreenLayout from './ScreenLayout'
import ScreenScroll from './ScreenScroll'

async function getContentPadding(bottomInset, footer?) {
  await renderWithProviders(
    <NavigationContainer>
      <SafeAreaInsetsContext value={{ bottom: bottomInset, left: 0, right: 0, top: 0 }}>
        <ScreenLayout footer={footer}>
          <ScreenScroll testID="content" />
        </ScreenLayout>
      </SafeAreaInsetsContext>
    </NavigationContainer>,
    await openTestStore(),
  )
  return StyleSheet.flatten(screen.getByTestId('content').props.contentContainerStyle).paddingBottom
}

test('the end of scrolling content clears the bottom inset', async () => {
  expect((await getContentPadding(34)) - (await getContentPadding(0))).toBe(34)
})

test('content above a footer ignores the bottom inset', async () => {
  expect(await getContentPadding(34, <View />)).toBe(await getContentPadding(0))
})

async function listMountEvents() {
  const events = new Set()
  function MountProbe({ name }) {
    events.add(`render ${name}`)
    useLayoutEffect(() => {
      events.add(`commit ${name}`)
    }, [name])
    return null
  }
  await renderWithProviders(
    <NavigationContainer>
      <ScreenLayout actions={<MountProbe name="bar" />} footer={<MountProbe name="footer" />}>
        <MountProbe name="content" />
      </ScreenLayout>
    </NavigationContainer>,
    await openTestStore(),
  )
  return [...events]
}

test('the bar is committed before the content renders', async () => {
  expect((await listMountEvents()).slice(0, 3)).toEqual([
    'render bar',
    'commit bar',
    'render content',
  ])
})

test('the footer is committed together with the content', async () => {
  expect((await listMountEvents()).slice(-2)).toEqual(['commit content', 'commit footer'])
})
