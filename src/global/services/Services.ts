import type { CreateAxiosDefaults } from 'axios'
import type { ComponentType } from 'react'

import type { CueKind } from '../../domain/live/cues'
import type { Language, Provider, SessionInputRequest } from '../../generated/api'
import type { ImagePicker } from './ImagePicker'
import type { LocalNotifications } from './LocalNotifications'
import type { Logger } from './Logger'
import type { Printer } from './Printer'
import type { PushGateway } from './PushGateway'

type Unsubscribe = () => void

export type KeyValueStorage = {
  getAllKeys: () => Promise<string[]>
  getMany: (keys: string[]) => Promise<Record<string, string | null>>
  /** Writes all entries in one transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>
  removeMany: (keys: string[]) => Promise<void>
}

export type TokenStorage = {
  readToken: () => Promise<string | null>
  writeToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
  /** The tokens of sign-outs that the server has not confirmed. */
  readSignedOutTokens: () => Promise<string[]>
  writeSignedOutTokens: (tokens: string[]) => Promise<void>
}

export type SocketHandlers = {
  onOpen: () => void
  onMessage: (frame: string) => void
  onClose: (code: number | undefined) => void
}
export type SocketConnection = { send: (frame: string) => void; close: () => void }
export type SocketFactory = (
  url: string,
  token: string,
  handlers: SocketHandlers,
) => SocketConnection

export type IdentityService = {
  /** Apple's own button, which only iOS provides. */
  AppleButton?: ComponentType<{ onPress: () => void }>
  /** Resolves to null if the user cancels. */
  requestCredential: (provider: Provider) => Promise<SessionInputRequest | null>
}

export type NetworkService = {
  /** Calls `listener` with the current status, and again on each change. */
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe
}

export type CueNotification = { kind: CueKind; title: string; body: string; dueAt: number }

export type CueOptions = { hasSound: boolean; hasVibration: boolean }

export type CueService = {
  playSound: (kind: CueKind) => void
  playVibration: (kind: CueKind) => void
  /** Replaces the cues that are scheduled as local notifications. */
  scheduleNotifications: (cues: CueNotification[], options: CueOptions) => Promise<void>
}

export type HapticKind = 'checkOff' | 'dragEnd' | 'dragStart'

export type NotificationPermission = 'denied' | 'granted' | 'undetermined'

export type NotificationPermissionService = {
  getPermission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>
}

export type ExactAlarmService = {
  /** If the permission is denied and was never requested, opens its settings after confirmation. */
  requestPermission: (confirmRationale: () => Promise<boolean | undefined>) => Promise<void>
}

export type ShareService = {
  shareText: (text: string) => Promise<void>
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>
}

export type FilePickResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'canceled' }
  | { status: 'tooLarge' }

export type DownloadProgress = { loadedBytes: number; totalBytes: number | undefined }
export type DownloadOptions = {
  onProgress: (progress: DownloadProgress) => void
  signal: AbortSignal
}

export type CalendarDownloadService = {
  /** Sends no session token and no cookies. Rejects on a network failure or when aborted. */
  downloadCalendar: (
    url: string,
    options: DownloadOptions,
  ) => Promise<{ status: number; bytes: Uint8Array }>
}

export type DateTimePickerProps = {
  mode: 'date' | 'time'
  label: string
  /** A LocalDate or a ClockTime, according to `mode`. */
  value: string
  onChange: (value: string) => void
  /** Called when a picker that is a dialog closes. An inline picker stays until unmounted. */
  onClose: () => void
}

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  apiBaseUrl: string
  appLinkOrigin: string
  calendarDownload: CalendarDownloadService
  clipboard: { copyText: (text: string) => void }
  cues: CueService
  DateTimePicker: ComponentType<DateTimePickerProps>
  /** Only on Android, which denies exact alarms by default from version 14. */
  exactAlarms?: ExactAlarmService
  /** Leaves no copy of the picked file on the device. */
  filePicker: { pickFile: (options: { maxBytes: number }) => Promise<FilePickResult> }
  haptics: { playHaptic: (kind: HapticKind) => void }
  httpAdapter: CreateAxiosDefaults['adapter']
  identity: IdentityService
  imagePicker: ImagePicker
  keepAwake: { setKeepAwake: (isActive: boolean) => void }
  locale: { getLanguage: () => Language; getTimeZone: () => string; uses24HourClock: () => boolean }
  localNotifications: LocalNotifications
  logger: Logger
  network: NetworkService
  notificationPermission: NotificationPermissionService
  openSocket: SocketFactory
  printer: Printer
  pushGateway: PushGateway
  share: ShareService
  storage: KeyValueStorage
  tokenStorage: TokenStorage
}
