import { convertToLocal, type LocalDate } from '../../domain/time/localTime'
import { selectPackDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId, selectTimeZone } from '../../redux/packs/packSelectors'
import { formatDenIds } from './denDisplay'

/** Returns "Wolf, Bear", or '' for no dens. `date` defaults to today. */
export type FormatDens = (denIds: readonly string[], date?: LocalDate) => string

/** `packId` defaults to the active pack. It starts no timer, so list rows can use it. */
export function useFormatDens(packId?: string): FormatDens {
  const timeZone = useAppSelector(selectTimeZone)
  const directory = useAppSelector((state) =>
    selectPackDenDirectory(state, packId ?? selectActivePackId(state)),
  )
  return (denIds, date = convertToLocal(Date.now(), timeZone).date) =>
    formatDenIds(directory, denIds, date)
}
