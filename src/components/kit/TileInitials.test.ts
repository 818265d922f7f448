import { getInitials } from './TileInitials'

test.each(['Jordan & Casey Tate', 'Jordan y Casey Tate'])('skips the conjunction of %s', (name) => {
  expect(getInitials(name)).toBe('JC')
})
