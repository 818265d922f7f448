import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending } from '../../redux/planning/planningSelectors'
import { selectHasSession } from '../../redux/session/sessionSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'

/** False while the first pull cannot run, so that a skeleton never blocks local work. */
export function useIsDownloadingPack(): boolean {
  return useAppSelector(
    (state) =>
      selectIsFirstPullPending(state) && selectHasSession(state) && !selectIsOffline(state),
  )
}
