import { listPendingCues } from '../../domain/live/cues'
import type { CueNotification } from '../../global/services/Services'
import { i18n } from '../../global/translations/i18n'
import { appStarted } from '../appActions'
import type { AppThunk, RootState, StartListening } from '../types'
import { selectActiveSession } from './liveSelectors'

// A cue older than this came due in the background, where a notification delivered it.
const MAX_CUE_DELAY_MS = 5000

/** Fires the runner's cues on any screen, and as local notifications in the background. */
export function addCueListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) ||
      state.status.isForeground !== previousState.status.isForeground ||
      selectActiveSession(state) !== selectActiveSession(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState }) => {
      cancelActiveListeners()
      const { settings, status } = getState()
      const cues = listCueNotifications(getState())
      await extra.services.cues.scheduleNotifications(status.isForeground ? [] : cues, {
        hasSound: settings.isCueSoundEnabled,
        hasVibration: settings.isCueVibrationEnabled,
      })
      if (status.isForeground) {
        for (const cue of cues) {
          await delay(Math.max(cue.dueAt - Date.now(), 0))
          dispatch(fireCue(cue))
        }
      }
    },
  })
}

function listCueNotifications(state: RootState): CueNotification[] {
  const session = selectActiveSession(state)
  if (!session) {
    return []
  }
  return listPendingCues(session.run, session.currentBlock, Date.now()).map((cue) => ({
    ...cue,
    title: i18n.t(`live.cues.${cue.kind}`),
    body: session.currentBlock.title,
  }))
}

function fireCue({ dueAt, kind }: CueNotification): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { isCueSoundEnabled, isCueVibrationEnabled } = getState().settings
    const isRecent = Date.now() - dueAt <= MAX_CUE_DELAY_MS
    if (isRecent && isCueSoundEnabled) {
      services.cues.playSound(kind)
    }
    if (isRecent && isCueVibrationEnabled) {
      services.cues.playVibration(kind)
    }
  }
}
