import { joinDetails } from './text'

test('joinDetails has no breaking space before a dot', () => {
  expect(joinDetails('Wolf', 'Gym').split(' ')).toEqual(['Wolf\u00a0·', 'Gym'])
})
