import { buildDatedDen } from '../../../test/support/dens'
import { describeDen } from '../../domain/dens/denDirectory'
import { formatDen } from './denDisplay'

test.each([
  ['Wolf', '2027-01-15', 'Wolf'],
  ['Wolf 3', '2027-09-01', 'Bear 3'],
  ['Dragons', '2040-01-01', 'Dragons'],
  ['Arrow of Light', '2027-09-01', 'Arrow of Light (until 2027)'],
  ['Lion', '2026-01-15', 'Lion (from 2026)'],
])('the den "%s" of January 2027 is named, on %s, "%s"', (name, date, expected) => {
  expect(formatDen(describeDen(buildDatedDen(name), date, 6))).toBe(expected)
})
