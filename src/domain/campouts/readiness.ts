import type { Campout } from '../../generated/api'

/** The check ids are stored in `Campout.readinessChecks`, so renaming one requires a migration. */
export const READINESS_GROUPS = [
  { id: 'leaders', checkIds: ['twoLeaders', 'baloo', 'weatherTraining', 'registeredAdults'] },
  { id: 'site', checkIds: ['approvedSite', 'tripLength', 'stormShelter'] },
  { id: 'families', checkIds: ['healthForms', 'consentForms', 'adultPartners', 'drivers'] },
] as const

export const READINESS_CHECK_IDS = READINESS_GROUPS.flatMap(({ checkIds }) => checkIds)

/** Ignores stored ids that this version does not define. */
export function getReadinessProgress({ readinessChecks }: Campout): {
  checkedCount: number
  totalCount: number
} {
  return {
    checkedCount: READINESS_CHECK_IDS.filter((id) => readinessChecks.includes(id)).length,
    totalCount: READINESS_CHECK_IDS.length,
  }
}
