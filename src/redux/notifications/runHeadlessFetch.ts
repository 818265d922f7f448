import { hasStatus } from '../../api/ApiError'
import { createSessionClient } from '../../api/createPushGateway'
import { getFeed } from '../../api/feed'
import type { HttpClient } from '../../api/httpClient'
import { listNotifications } from '../../api/notifications'
import { resolveLanguage } from '../../domain/languages/languages'
import type { Services } from '../../global/services/Services'
import { setAppLanguage } from '../../global/translations/i18n'
import { readStateSnapshot } from '../persistence/readStateSnapshot'
import type { ReminderState } from './buildReminderNotifications'
import { updateReminders } from './updateReminders'

/**
 * Shows new notifications and updates the reminders while the app is not mounted. It only reads
 * the stored state, because the user may open the app, and with it the store, at any moment.
 */
export async function runHeadlessFetch(services: Services): Promise<void> {
  const token = await services.tokenStorage.readToken()
  const state = token ? await readStateSnapshot(services) : undefined
  if (token && state?.session.user) {
    setAppLanguage(
      resolveLanguage(state.settings.languagePreference, services.locale.getLanguage()),
    )
    const http = createSessionClient(services, token)
    await showNewNotifications(services, http, state)
    await updateReminders(await fetchCurrentState(http, state), services)
  }
}

async function showNewNotifications(
  { localNotifications, pushGateway }: Services,
  http: HttpClient,
  state: ReminderState,
): Promise<void> {
  const notifications = await listNotifications(http)
  const unsubscribe = pushGateway.onMessage(async (notification) => {
    if (!state.notifications.disabledKinds.includes(notification.kind)) {
      await localNotifications.showNotification(notification)
    }
  })
  await pushGateway.receiveNotifications(notifications).finally(unsubscribe)
}

/** Leaves out the feed of a pack whose membership has ended, which removes its reminders. */
async function fetchCurrentState(http: HttpClient, state: ReminderState): Promise<ReminderState> {
  const feeds: ReminderState['feeds'] = {}
  for (const { pack } of state.packs.memberships) {
    const storedFeed = state.feeds[pack.id]
    try {
      feeds[pack.id] = (await getFeed(http, pack.id, storedFeed?.etag)) ?? storedFeed!
    } catch (error) {
      if (!hasStatus(error, 404)) {
        throw error
      }
    }
  }
  return { ...state, feeds }
}
