import type { PushGateway } from '../global/services/PushGateway'

export const pushGateway: PushGateway = {}
