import type { FamilySheet, SignupSheet } from '../../generated/api'
import { sortBy } from '../collections'

export const MIN_SHEET_CAP = 1
export const MAX_SHEET_CAP = 99

export function countOpenSpots(sheet: Pick<FamilySheet, 'cap' | 'claimCount'>): number {
  return Math.max(sheet.cap - sheet.claimCount, 0)
}

export function sortSheets<Sheet extends SignupSheet>(sheets: readonly Sheet[]): Sheet[] {
  return sortBy(
    sheets,
    ({ item }) => item.toLowerCase(),
    ({ id }) => id,
  )
}
