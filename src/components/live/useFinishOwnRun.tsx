import { isOverdue } from '../../domain/live/timing'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectActiveSession } from '../../redux/live/liveSelectors'
import { finishMeeting } from '../../redux/live/liveThunks'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalRunEnd from './ModalRunEnd'

/**
 * Returns a function that finishes this phone's run. For an overdue run it asks when the meeting
 * ended, and resolves to false if the question is dismissed.
 */
export function useFinishOwnRun(): () => Promise<boolean> {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()

  return async () => {
    const run = selectActiveSession(store.getState())?.run
    const endAt =
      run && isOverdue(run, Date.now())
        ? await showSheet<number>((close) => <ModalRunEnd onClose={close} run={run} />)
        : Date.now()
    if (endAt !== undefined) {
      dispatch(finishMeeting(endAt))
    }
    return endAt !== undefined
  }
}
