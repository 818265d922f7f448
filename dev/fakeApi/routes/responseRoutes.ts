import type { Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'

export function createResponseRoutes(_backend: FakeBackend): Route[] {
  return []
}
