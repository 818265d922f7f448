import { guessEventType } from './guessEventType'

test.each([
  ['Wolves', 'den_meeting'],
  ['Pack 214 Meeting', 'pack_night'],
  ['Blue & Gold Banquet', 'pack_night'],
  ['Webelos Camp-out', 'campout'],
  ['Raingutter Regatta', 'derby'],
  ['Campout planning call', 'other'],
  ['Food Drive', 'other'],
])('guesses that %s is %s', (title, expected) => {
  expect(guessEventType(title)).toBe(expected)
})
