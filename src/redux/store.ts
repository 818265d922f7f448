import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit'
import { type PersistConfig, persistReducer, persistStore } from 'redux-persist'
import { v4 as createUuid } from 'uuid'

import type { Services } from '../global/services/Services'
import { setAppLanguage } from '../global/translations/i18n'
import { appStarted } from './appActions'
import { createDependencies } from './createDependencies'
import { refreshReminders, showNotification } from './notifications/notificationThunks'
import { createStorageEngine } from './persistence/createStorageEngine'
import { STATE_FORMAT_VERSION } from './persistence/migrations'
import { reconcileState } from './persistence/reconcileState'
import { undoExpired } from './planning/planningSlice'
import { addRootListeners } from './rootListeners'
import { rootReducer, UNPERSISTED_SLICES } from './rootReducer'
import { localProfileChanged, phoneLanguageDetected } from './settings/settingsSlice'
import { foregroundChanged, networkChanged, storageWriteSettled } from './status/statusSlice'
import type { AppDispatch, AppThunk, Dependencies, RootState } from './types'

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

/** A store whose state has been read, and the function that ends its background work. */
export type OpenStore = { store: AppStore; closeStore: () => void }

/** Loads the stored state and starts background work. After a failed read, it writes nothing. */
export async function openStore(services: Services, isForeground = true): Promise<OpenStore> {
  const dependencies = createDependencies(
    services,
    (action) => store.dispatch(action),
    () => persistor.flush(),
  )
  const listeners = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra: dependencies,
    onError: (error) => services.logger.logError('listener', error),
  })
  // redux-persist reads `deserialize`, which its type declarations omit.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    blacklist: UNPERSISTED_SLICES,
    deserialize: false,
    key: 'state',
    serialize: false,
    stateReconciler: (storedState: object, _previousState: RootState, state: RootState) =>
      reconcileState(storedState, state),
    storage: createStorageEngine(services, {
      canWrite: () => store.getState().status.storageRead === 'succeeded',
      onWriteSettled: (result) => store.dispatch(storageWriteSettled(result)),
    }),
    // The default timeout would treat a slow read as empty storage.
    timeout: 0,
    version: STATE_FORMAT_VERSION,
  }
  const persistedReducer: Reducer = persistReducer(persistConfig, rootReducer)
  const store: AppStore = configureStore({
    reducer: persistedReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: dependencies },
      }).prepend(listeners.middleware),
  })
  const rehydration = Promise.withResolvers<void>()
  const persistor = persistStore(store, null, rehydration.resolve)
  await rehydration.promise
  if (store.getState().status.storageRead === 'failed') {
    setAppLanguage(services.locale.getLanguage())
    throw new Error('The stored state could not be read.')
  }

  store.dispatch(foregroundChanged(isForeground))
  addRootListeners(listeners.startListening)
  const stopWatchingNetwork = services.network.watchConnection((isConnected) =>
    store.dispatch(networkChanged(isConnected)),
  )
  const stopReceivingPushes = services.pushGateway.onMessage((notification) =>
    store.dispatch(showNotification(notification)),
  )
  const stopRefreshingReminders = services.pushGateway.onBackgroundFetch(() =>
    store.dispatch(refreshReminders()),
  )
  store.dispatch(startApp())

  function closeStore(): void {
    stopWatchingNetwork()
    stopReceivingPushes()
    stopRefreshingReminders()
    listeners.clearListeners()
    dependencies.socket.disconnect()
    dependencies.tasks.stopTasks()
    persistor.pause()
  }
  return { store, closeStore }
}

/** The system may end a backgrounded app at any time, so everything is committed on leaving. */
export function setForeground(isForeground: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushState }) => {
    dispatch(foregroundChanged(isForeground))
    if (!isForeground) {
      dispatch(undoExpired())
      await flushState()
    }
  }
}

function startApp(): AppThunk {
  return (dispatch, getState, { services }) => {
    // When the phone's language changes, iOS restarts the app and Android mounts it again.
    dispatch(phoneLanguageDetected(services.locale.getLanguage()))
    if (!getState().settings.localProfile.id) {
      dispatch(localProfileChanged({ id: createUuid(), timeZone: services.locale.getTimeZone() }))
    }
    dispatch(undoExpired())
    dispatch(appStarted())
  }
}
