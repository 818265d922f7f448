import { listCurrentDenIds } from '../../domain/dens/denDirectory'
import { convertToLocal } from '../../domain/time/localTime'
import { selectPackDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId, selectTimeZone } from '../../redux/packs/packSelectors'

/** `packId` defaults to the active pack. It starts no timer, so list rows can use it. */
export function useListCurrentDenIds(packId?: string): (denIds: readonly string[]) => string[] {
  const timeZone = useAppSelector(selectTimeZone)
  const directory = useAppSelector((state) =>
    selectPackDenDirectory(state, packId ?? selectActivePackId(state)),
  )
  return (denIds) => listCurrentDenIds(directory, denIds, convertToLocal(Date.now(), timeZone).date)
}
