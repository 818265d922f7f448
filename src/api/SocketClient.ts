import type { SocketConnection, SocketFactory } from '../global/services/Services'
import { calculateBackoffMs } from './backoff'
import type { ServerEvent } from './socketEvents'

type Options = {
  apiBaseUrl: string
  openSocket: SocketFactory
  onConnectionChange: (isConnected: boolean) => void
  onEvent: (event: ServerEvent) => void
  onSessionExpired: () => void
}

export const SESSION_EXPIRED_CLOSE_CODE = 4401

/** Keeps the device's one socket open between connect() and disconnect(). */
export class SocketClient {
  private readonly options: Options
  private connection: SocketConnection | null = null
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined
  private failureCount = 0

  constructor(options: Options) {
    this.options = options
  }

  connect(token: string): void {
    this.disconnect()
    const { apiBaseUrl, onConnectionChange, onEvent, openSocket } = this.options
    // Each handler ignores the late events of a connection that has been replaced.
    const connection = openSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/socket`, token, {
      onOpen: () => {
        if (this.connection === connection) {
          this.failureCount = 0
          onConnectionChange(true)
        }
      },
      onMessage: (frame) => {
        if (this.connection === connection) {
          onEvent(JSON.parse(frame))
        }
      },
      onClose: (code) => {
        if (this.connection === connection) {
          this.handleClose(code, token)
        }
      },
    })
    this.connection = connection
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer)
    const { connection } = this
    if (connection) {
      this.connection = null
      connection.close()
      this.options.onConnectionChange(false)
    }
  }

  private handleClose(code: number | undefined, token: string): void {
    this.disconnect()
    if (code === SESSION_EXPIRED_CLOSE_CODE) {
      this.options.onSessionExpired()
      return
    }
    this.reconnectTimer = setTimeout(
      () => this.connect(token),
      calculateBackoffMs(this.failureCount),
    )
    this.failureCount += 1
  }
}
