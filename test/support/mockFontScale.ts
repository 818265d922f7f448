import { Dimensions } from 'react-native'

/** Sets the system text size for the next render. React Native's Jest preset defaults to 2. */
export function mockFontScale(fontScale: number): void {
  const window = { ...Dimensions.get('window'), fontScale }
  jest.spyOn(Dimensions, 'get').mockReturnValue(window)
}
