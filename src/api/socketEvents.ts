import type {
  ChannelReference,
  Message,
  MessageInputRequest,
  PackChanged,
  SocketError,
} from '../generated/api'
import { applyEnumFallbacks } from './enumFallbacks'

/** Maps each event name to its payload. A feature's API module adds its events by augmentation. */
export interface ServerEventPayloads {
  'channel:update': ChannelReference
  error: SocketError
  'message:new': Message
  'pack:changed': PackChanged
}

export type ClientEvent = { event: 'message:send'; payload: MessageInputRequest }

export type ServerEvent = {
  [Name in keyof ServerEventPayloads]: { event: Name; payload: ServerEventPayloads[Name] }
}[keyof ServerEventPayloads]

/** The OpenAPI component of each payload that can hold an enum with a fallback. */
const PAYLOAD_SCHEMAS: { [Name in keyof ServerEventPayloads]?: string } = {
  'message:new': 'Message',
  'notification:new': 'Notification',
}

export function parseServerEvent(frame: string): ServerEvent {
  const serverEvent: ServerEvent = JSON.parse(frame)
  applyEnumFallbacks(serverEvent.payload, PAYLOAD_SCHEMAS[serverEvent.event])
  return serverEvent
}
