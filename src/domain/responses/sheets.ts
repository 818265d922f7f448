import type { FamilySheet, SignupSheet } from '../../generated/api'
import { sortBy } from '../collections'
import { MAX_SHEET_CAP, MIN_SHEET_CAP } from '../limits'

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

/** True if the user can take a spot, or holds one to release. */
export function canToggleClaim(sheet: FamilySheet): boolean {
  return sheet.hasOwnClaim || countOpenSpots(sheet) > 0
}

export function findCapError(
  cap: number,
  claimCount: number,
): 'belowClaims' | 'outOfRange' | undefined {
  if (!(cap >= MIN_SHEET_CAP && cap <= MAX_SHEET_CAP)) {
    return 'outOfRange'
  }
  return cap < claimCount ? 'belowClaims' : undefined
}
