import type { Notification } from '../../generated/api'

export type PushListener = (notification: Notification) => Promise<void>

/** Delivers each of the account's notifications to this device once. */
export type PushGateway = {
  /** Starts background delivery for the session that `token` identifies. */
  register: (token: string) => Promise<void>
  /** Stops background delivery and forgets which notifications were delivered. */
  unregister: () => Promise<void>
  /** Returns the function that unsubscribes. A background task awaits `listener`. */
  onMessage: (listener: PushListener) => () => void
  /** Returns the function that unsubscribes. Each background fetch awaits `listener`. */
  onBackgroundFetch: (listener: () => Promise<void>) => () => void
  /** Asks for an additional background fetch at `timeMs`, which the system may delay or skip. */
  requestFetch: (timeMs: number) => Promise<void>
  /**
   * Takes the account's whole list, newest first, after a socket event or a fetch, and emits its
   * new unread entries. The first list after a sign-in is history, and emits nothing.
   */
  receiveNotifications: (notifications: readonly Notification[]) => Promise<void>
}
