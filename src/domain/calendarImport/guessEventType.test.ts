import { guessEventType } from './guessEventType'

test.each([
  ['Wolves', 'den_meeting'],
  ['Pack 214 Meeting', 'pack_night'],
  ['Blue & Gold Banquet', 'pack_night'],
  ['Webelos Camp-out', 'campout'],
  ['Raingutter Regatta', 'derby'],
  ['Campout planning call', 'other'],
  ['Food Drive', 'other'],
  ['Reunión del den en la cabaña', 'den_meeting'],
  ['Noche del pack de abril', 'pack_night'],
  ['Banquete Azul y Oro', 'pack_night'],
  ['Campamento de Webelos', 'campout'],
  ['Campamento de día', 'other'],
  ['Planificación del campamento', 'other'],
  ['Sin reunión del den', 'other'],
])('guesses that %s is %s', (title, expected) => {
  expect(guessEventType(title)).toBe(expected)
})
