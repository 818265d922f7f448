import { type Shortcut, toggleShortcut } from './memberShortcuts'

const WOLF = { key: 'wolf', userIds: ['wolfParent', 'twoDenParent', 'spouse'] }
const TIGER = { key: 'tiger', userIds: ['twoDenParent', 'spouse', 'tigerParent'] }

function pressShortcuts(userIds: string[], ...shortcuts: Shortcut[]) {
  return shortcuts.reduce(toggleShortcut, { userIds, shortcuts: [], addedUserIds: [] }).userIds
}

test('Wolf, Tiger, Tiger selects every Wolf adult', () => {
  expect(pressShortcuts([], WOLF, TIGER, TIGER)).toEqual(WOLF.userIds)
})

test('clearing both dens selects nobody', () => {
  expect(pressShortcuts([], WOLF, TIGER, WOLF, TIGER)).toEqual([])
})

test('clearing a den keeps an adult who was selected before it', () => {
  expect(pressShortcuts(['tigerParent'], TIGER, TIGER)).toEqual(['tigerParent'])
})
