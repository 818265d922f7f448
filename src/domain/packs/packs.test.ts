import { normalizeFamilyCode, normalizeInviteCode } from './inviteCode'
import { normalizePackProfile } from './packProfile'

const INVITATION = 'Join Pack 4242: https://denlight.example/join/K7MX4QPA\nYour code is R8TB 2WZN.'

test("an invitation gives the invite field its link's code", () => {
  expect(normalizeInviteCode(INVITATION)).toBe('K7MX4QPA')
})

test('an invitation gives the family code field its other code', () => {
  expect(normalizeFamilyCode(INVITATION)).toBe('R8TB2WZN')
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
