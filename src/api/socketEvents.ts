import type { PackChanged } from '../generated/api'

export type ServerEvent = { event: 'pack:changed'; payload: PackChanged }
