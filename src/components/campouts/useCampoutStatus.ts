import { useTranslation } from 'react-i18next'

import { getReadinessProgress } from '../../domain/campouts/readiness'
import { joinDetails } from '../../domain/text'
import { selectGearProgress } from '../../redux/campouts/campoutSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'

/** "18 of 26 packed · 4 of 11 checked", or undefined if the event has no campout. */
export function useCampoutStatus(eventId: string): string | undefined {
  const { t } = useTranslation()
  const campout = useAppSelector((state) => selectRecord(state, 'campout', eventId))
  const gearProgress = useShallowSelector((state) => selectGearProgress(state, eventId))
  if (!campout) {
    return undefined
  }
  return joinDetails(
    gearProgress.totalCount > 0
      ? t('campouts.gear.progress', gearProgress)
      : t('campouts.gear.emptyTitle'),
    t('campouts.readiness.progress', getReadinessProgress(campout)),
  )
}
