import { calculateQuantity, listRates, type MergedSupply } from '../../domain/preparation/supplies'
import { joinDetails } from '../../domain/text'
import type { PreparationStep, Supply } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

/** "14", or with a `scoutCount` of 0, "2 per scout". Returns '' for no needs. */
export function formatQuantity(needs: readonly Supply[], scoutCount = 0): string {
  if (scoutCount > 0 && needs.length > 0) {
    return String(calculateQuantity(needs, scoutCount))
  }
  return listRates(needs)
    .map(({ per, quantity }) => i18n.t(`preparation.rates.${per}`, { quantity }))
    .join(' + ')
}

/** "Glue sticks: 4" */
export function formatSupply(
  { name, needs }: Pick<MergedSupply, 'name' | 'needs'>,
  scoutCount = 0,
): string {
  const quantity = formatQuantity(needs, scoutCount)
  return quantity ? i18n.t('preparation.supplyLine', { name, quantity }) : name
}

/** "3 days ahead · For families" */
export function formatStepTiming({ daysAhead, isForFamilies }: PreparationStep): string {
  return joinDetails(
    i18n.t('preparation.daysAhead', { count: daysAhead }),
    isForFamilies && i18n.t('preparation.forFamilies'),
  )
}
