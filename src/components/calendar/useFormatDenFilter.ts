import { useTranslation } from 'react-i18next'

import { listCurrentDenIds } from '../../domain/dens/denDirectory'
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
    const dens = formatDens(listCurrentDenIds(directory, denIds, date), date)
    return dens ? t('calendar.filter.dens', { dens }) : t('calendar.filter.wholePack')
  }
}
