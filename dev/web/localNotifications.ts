import { CUE_KINDS } from '../../src/domain/live/cues'
import type { NotificationLink } from '../../src/domain/notifications/notificationKinds'
import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/global/services/LocalNotifications'
import { checkPendingCount } from '../standIns/notificationLimit'
import { notificationPermission } from './notificationPermission'

// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1

const tray = document.body.appendChild(
  Object.assign(document.createElement('aside'), {
    ariaLabel: 'System tray',
    className: 'notification-tray',
  }),
)
const banners = new Map<NotificationLink, HTMLElement>()
const baseTitle = document.title
let reminderTimers: ReturnType<typeof setTimeout>[] = []
let pressListener: ((link: NotificationLink) => void) | undefined

/** Draws notifications as links. Opening a link's address simulates a cold start from it. */
export const localNotifications: LocalNotifications = {
  showNotification,
  async scheduleReminders(reminders) {
    checkPendingCount(reminders.length + CUE_KINDS.length)
    reminderTimers.forEach((timer) => clearTimeout(timer))
    reminderTimers = reminders
      .filter(({ dueAt }) => dueAt - Date.now() < MAX_TIMEOUT_MS)
      .map((reminder) => setTimeout(() => showNotification(reminder), reminder.dueAt - Date.now()))
  },
  async dismissNotifications(predicate) {
    Array.from(banners.keys()).filter(predicate).forEach(removeBanner)
  },
  async renameChannels() {},
  async setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) ${baseTitle}` : baseTitle
  },
  onPress(listener) {
    pressListener = listener
    const initialLinkJson = new URLSearchParams(window.location.search).get('notification')
    if (initialLinkJson) {
      window.history.replaceState(null, '', '/')
      queueMicrotask(() => listener(JSON.parse(initialLinkJson)))
    }
    return () => {
      pressListener = undefined
    }
  },
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if ((await notificationPermission.getPermission()) !== 'granted') {
    return
  }
  const { body, id, kind, packId, targetId, title } = notification
  const link = { id, kind, packId, targetId }
  const banner = Object.assign(document.createElement('a'), {
    ariaLabel: `${title}. ${body}`,
    href: `/?${new URLSearchParams({ notification: JSON.stringify(link) })}`,
  })
  // The style sheet draws the text, which keeps it apart from the app's own text.
  Object.assign(banner.dataset, { body, title })
  banner.addEventListener('click', (event) => {
    event.preventDefault()
    removeBanner(link)
    pressListener?.(link)
  })
  banners.set(link, banner)
  tray.prepend(banner)
}

function removeBanner(link: NotificationLink): void {
  banners.get(link)?.remove()
  banners.delete(link)
}
