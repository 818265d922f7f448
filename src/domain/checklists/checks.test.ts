import { buildChecklistColumn } from '../../../dev/seeding/checklists'
import { buildHousehold } from '../../../dev/seeding/households'
import { buildCheck, getColumnProgress, isHouseholdChecked } from './checks'

const MERGED_HOUSEHOLD = buildHousehold({ id: 'current', mergedIds: ['former'] })

test('a household has the check of one that was merged into it', () => {
  const column = buildChecklistColumn({ checkedHouseholdIds: ['former'] })

  expect(isHouseholdChecked(column, MERGED_HOUSEHOLD)).toBe(true)
})

test('unchecking a merged household removes each of its ids', () => {
  const column = buildChecklistColumn({ checkedHouseholdIds: ['former', 'other', 'current'] })

  expect(buildCheck(column, MERGED_HOUSEHOLD, false).values).toEqual({
    checkedHouseholdIds: ['other'],
  })
})

test('progress counts a merged household once, and ignores one that left', () => {
  const column = buildChecklistColumn({ checkedHouseholdIds: ['former', 'current', 'left'] })

  expect(getColumnProgress(column, [MERGED_HOUSEHOLD, buildHousehold()])).toEqual({
    total: 2,
    value: 1,
  })
})
