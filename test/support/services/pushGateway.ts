import type { PushGateway } from '../../../src/global/services/PushGateway'

export function createTestPushGateway(): PushGateway {
  return {}
}
