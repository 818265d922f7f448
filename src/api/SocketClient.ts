import type { SocketConnection, SocketFactory } from '../global/services/Services'
import { calculateBackoffMs } from './backoff'
import { type ClientEvent, parseServerEvent, type ServerEvent } from './socketEvents'

type Options = {
  apiBaseUrl: string
  openSocket: SocketFactory
  onConnectionChange: (isConnected: boolean) => void
  onEvent: (event: ServerEvent) => void
  onSessionExpired: () => void
}

export const SESSION_EXPIRED_CLOSE_CODE = 4401
const UPDATE_REQUIRED_CLOSE_CODE = 4426
// A connection that closes sooner counts as a failure, so the backoff keeps growing.
const MIN_STABLE_DURATION_MS = 10_000
// The server pings too, but React Native hides those frames, and they bypass its Redis subscription.
export const PING_FRAME = 'ping'
export const PONG_FRAME = 'pong'
const IDLE_DURATION_MS = 45_000
const RESPONSE_TIMEOUT_MS = 15_000

/** Keeps the device's one socket open between connect() and disconnect(). */
export class SocketClient {
  private readonly options: Options
  private connection: SocketConnection | null = null
  /** Runs the next reconnect, ping or response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined
  private failureCount = 0
  private isOpen = false
  private openedAtMs = 0
  private token = ''

  constructor(options: Options) {
    this.options = options
  }

  connect(token: string): void {
    this.disconnect()
    this.token = token
    const { apiBaseUrl, onConnectionChange, openSocket } = this.options
    // Each handler ignores the late events of a connection that has been replaced.
    const connection = openSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/socket`, token, {
      onOpen: () => {
        if (this.connection === connection) {
          this.openedAtMs = Date.now()
          this.isOpen = true
          this.schedulePing()
          onConnectionChange(true)
        }
      },
      onMessage: (frame) => {
        if (this.connection === connection) {
          this.handleFrame(frame)
        }
      },
      onClose: (code) => {
        if (this.connection === connection) {
          this.handleClose(code)
        }
      },
    })
    this.connection = connection
    this.expectResponse()
  }

  disconnect(): void {
    clearTimeout(this.timer)
    const { connection } = this
    if (connection) {
      this.connection = null
      this.isOpen = false
      connection.close()
      this.options.onConnectionChange(false)
    }
  }

  /** Drops `event` unless the socket is open. The caller times out if no response arrives. */
  sendEvent(event: ClientEvent): void {
    if (this.isOpen) {
      this.connection?.send(JSON.stringify(event))
    }
  }

  /** Replaces an open connection that has stopped responding. */
  reconnect(): void {
    if (this.isOpen) {
      this.connect(this.token)
    }
  }

  private handleFrame(frame: string): void {
    this.schedulePing()
    if (frame !== PONG_FRAME) {
      this.options.onEvent(parseServerEvent(frame))
    }
  }

  private schedulePing(): void {
    this.setTimer(() => {
      this.expectResponse()
      this.connection?.send(PING_FRAME)
    }, IDLE_DURATION_MS)
  }

  /** Treats the connection as closed unless it opens or receives a frame in time. */
  private expectResponse(): void {
    this.setTimer(() => this.handleClose(undefined), RESPONSE_TIMEOUT_MS)
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }

  private handleClose(code: number | undefined): void {
    if (this.isOpen && Date.now() - this.openedAtMs >= MIN_STABLE_DURATION_MS) {
      this.failureCount = 0
    }
    this.disconnect()
    if (code === SESSION_EXPIRED_CLOSE_CODE) {
      this.options.onSessionExpired()
      return
    }
    if (code === UPDATE_REQUIRED_CLOSE_CODE) {
      return
    }
    this.setTimer(() => this.connect(this.token), calculateBackoffMs(this.failureCount))
    this.failureCount += 1
  }
}
