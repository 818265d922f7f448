import { useTranslation } from 'react-i18next'

import { findDen } from '../../domain/dens/denDirectory'
import type { LocalDate } from '../../domain/time/localTime'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useFormatDens } from '../dens/useFormatDens'

/** Returns a function that formats "Wolf and whole-pack events". Dens that have ended are omitted. */
export function useFormatDenFilter(): (denIds: readonly string[], date: LocalDate) => string {
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const directory = useAppSelector(selectDenDirectory)
  return (denIds, date) => {
    const currentIds = denIds.filter((denId) => findDen(directory, denId, date)?.status !== 'ended')
    const dens = formatDens(currentIds, date)
    return dens ? t('calendar.filter.dens', { dens }) : t('calendar.filter.wholePack')
  }
}
