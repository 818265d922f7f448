import { findDen } from '../../domain/dens/denDirectory'
import { getLatestDenYear } from '../../domain/dens/denYears'
import type { DenYear } from '../../domain/progress/denYear'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectDenYear } from '../../redux/progress/progressSelectors'
import { useToday } from '../hooks/useToday'

/** The parameters of a den's screens. `year` is a program year, by default the den's latest. */
export type DenParams = { denId: string; year?: number }

export function useDenYear(params: DenParams | undefined): DenYear | undefined {
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const den = findDen(directory, params?.denId ?? null, today)
  return useAppSelector(
    (state) =>
      den &&
      selectDenYear(
        state,
        den.id,
        params?.year ?? getLatestDenYear(den, today, directory.yearStartMonth),
      ),
  )
}
