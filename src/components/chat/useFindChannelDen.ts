import { type DatedDen, describeDen } from '../../domain/dens/denDirectory'
import { convertToLocal } from '../../domain/time/localTime'
import type { Channel } from '../../generated/api'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'

/** Returns a function that finds a channel's own den, also if that was merged into another. */
export function useFindChannelDen(): (channel: Channel) => DatedDen | undefined {
  const { dens, yearStartMonth } = useAppSelector(selectDenDirectory)
  const timeZone = useAppSelector(selectTimeZone)
  return ({ denId }) => {
    const den = dens.find(({ id }) => id === denId)
    return den && describeDen(den, convertToLocal(Date.now(), timeZone).date, yearStartMonth)
  }
}
