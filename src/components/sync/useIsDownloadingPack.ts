import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending } from '../../redux/planning/planningSelectors'
import { selectDownloadStatus } from '../../redux/status/statusSelectors'

/** False while the first pull cannot run, so that a skeleton never blocks local work. */
export function useIsDownloadingPack(): boolean {
  return useAppSelector(
    (state) => selectIsFirstPullPending(state) && selectDownloadStatus(state) === 'loading',
  )
}
