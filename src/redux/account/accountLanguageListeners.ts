import { isAnyOf } from '@reduxjs/toolkit'

import { updateLanguage } from '../../api/accounts'
import { refreshRequested } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import {
  languageQueued,
  languageSent,
  selectHasSession,
  selectUser,
  signedIn,
} from '../session/sessionSlice'
import { selectLanguage } from '../settings/settingsSlice'
import type { AppThunk, StartListening } from '../types'

/**
 * Sends the app's language after a sign-in or a change. A fetched profile in another language
 * sends nothing, or two phones of one user would overwrite each other on every refresh.
 */
export function addAccountLanguageListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      signedIn.match(action)
        ? selectLanguage(state) !== action.payload.language
        : selectLanguage(state) !== selectLanguage(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(languageQueued())
    },
  })

  startListening({
    matcher: isAnyOf(languageQueued, membershipsReceived, refreshRequested),
    effect: (_action, { dispatch }) => dispatch(sendLanguage()),
  })
}

function sendLanguage(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('language', async () => {
      if (getState().session.isLanguageUnsent && selectHasSession(getState())) {
        const { id, language } = await updateLanguage(http, selectLanguage(getState()))
        // The user or the language may have changed during the request.
        if (id === selectUser(getState())?.id && language === selectLanguage(getState())) {
          dispatch(languageSent())
        }
      }
    })
}
