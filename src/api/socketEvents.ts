import type {
  ChannelReference,
  Message,
  MessageInputRequest,
  PackChanged,
  SocketError,
} from '../generated/api'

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
