import type { PackChanged } from '../generated/api'

/** Maps each event name to its payload. A feature's API module adds its events by augmentation. */
export interface ServerEventPayloads {
  'pack:changed': PackChanged
}

export type ServerEvent = {
  [Name in keyof ServerEventPayloads]: { event: Name; payload: ServerEventPayloads[Name] }
}[keyof ServerEventPayloads]
