import type { PushGateway } from '../../src/global/services/PushGateway'

export const pushGateway: PushGateway = {}
