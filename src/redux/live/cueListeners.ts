import { listPendingCues, markCuesFired } from '../../domain/live/cues'
import type { CueNotification } from '../../global/services/Services'
import { i18n } from '../../global/translations/i18n'
import { appStarted } from '../appActions'
import type { AppThunk, RootState, StartListening } from '../types'
import { selectActiveRun, selectCurrentBlock } from './liveSelectors'
import { updateRun } from './liveThunks'

// A cue older than this came due in the background, where a notification delivered it.
const MAX_CUE_DELAY_MS = 5000

/** Fires cues on whichever screen is open, and as local notifications in the background. */
export function addCueListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) ||
      state.status.isForeground !== previousState.status.isForeground ||
      selectActiveRun(state) !== selectActiveRun(previousState) ||
      selectCurrentBlock(state) !== selectCurrentBlock(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState }) => {
      cancelActiveListeners()
      const { settings, status } = getState()
      const cues = listCueNotifications(getState())
      await extra.services.cues.scheduleNotifications(status.isForeground ? [] : cues, {
        hasSound: settings.isCueSoundEnabled,
        hasVibration: settings.isCueVibrationEnabled,
      })
      const [nextCue] = cues
      if (status.isForeground && nextCue) {
        await delay(Math.max(nextCue.dueAt - Date.now(), 0))
        dispatch(fireCue(nextCue))
      }
    },
  })
}

function listCueNotifications(state: RootState): CueNotification[] {
  const run = selectActiveRun(state)
  const block = selectCurrentBlock(state)
  if (!run || !block) {
    return []
  }
  return listPendingCues(run, block, Date.now()).map((cue) => ({
    ...cue,
    title: i18n.t(`live.cues.${cue.kind}`),
    body: block.title,
  }))
}

function fireCue({ dueAt, kind }: CueNotification): AppThunk {
  return (dispatch, getState, { services }) => {
    const { isCueSoundEnabled, isCueVibrationEnabled } = getState().settings
    const isRecent = Date.now() - dueAt <= MAX_CUE_DELAY_MS
    if (isRecent && isCueSoundEnabled) {
      services.cues.playSound(kind)
    }
    if (isRecent && isCueVibrationEnabled) {
      services.cues.playVibration(kind)
    }
    dispatch(updateRun((run) => markCuesFired(run, [kind])))
  }
}
