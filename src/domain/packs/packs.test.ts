import { normalizeFamilyCode, normalizeInviteCode, parseJoinLink } from './inviteCode'
import { normalizePackProfile } from './packProfile'

const INVITATION = 'Join Pack 4242: https://denlight.example/join/K7MX4QPA\nYour code is R8TB 2WZN.'

test("an invitation gives the invite field its link's code", () => {
  expect(normalizeInviteCode(INVITATION)).toBe('K7MX4QPA')
})

test('an invitation gives the family code field its other code', () => {
  expect(normalizeFamilyCode(INVITATION)).toBe('R8TB2WZN')
})

test.each([
  ['denlight://join/k7mx4qpa', { familyCode: '', inviteCode: 'K7MX4QPA' }],
  ['Tap https://a.example/join/family#R8TB2WZN.', { familyCode: 'R8TB2WZN', inviteCode: '' }],
  ['https://a.example/join/K7MX4QPA#R8TB2WZN', { familyCode: 'R8TB2WZN', inviteCode: 'K7MX4QPA' }],
  ['https://a.example/join/K7MX', null],
])('parseJoinLink("%s") is %j', (text, expectedCodes) => {
  expect(parseJoinLink(text)).toEqual(expectedCodes)
})

test('a family link gives the family code field its fragment', () => {
  expect(normalizeFamilyCode('https://a.example/join/K7MX4QPA#R8TB2WZN')).toBe('R8TB2WZN')
})

test('an entered code loses its case and punctuation', () => {
  expect(normalizeFamilyCode('r8tb-2wzn')).toBe('R8TB2WZN')
})

test.each([
  ['Pack 42', '42'],
  [' pack#42 ', '42'],
  ['No. 42', '42'],
  ['0042', '0042'],
  ['42G', '42G'],
  ['Packard', 'Packard'],
])('the pack number "%s" is stored as "%s"', (number, expectedNumber) => {
  expect(normalizePackProfile({ name: '', number }).number).toBe(expectedNumber)
})
