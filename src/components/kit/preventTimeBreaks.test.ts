import { PixelRatio } from 'react-native'

import { preventTimeBreaks } from './preventTimeBreaks'

test.each([
  [1, '9:00\u00a0AM–\u206012:00\u00a0PM'],
  [2, '9:00\u00a0AM–12:00\u00a0PM'],
])('a time range can wrap only with large text: font scale %d', (fontScale, expected) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale)

  expect(preventTimeBreaks('9:00 AM–12:00 PM')).toBe(expected)
})
