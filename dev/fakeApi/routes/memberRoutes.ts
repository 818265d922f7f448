import type { Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'

export function createMemberRoutes(_backend: FakeBackend): Route[] {
  return []
}
