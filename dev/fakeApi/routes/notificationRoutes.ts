import type { Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'

export function createNotificationRoutes(_backend: FakeBackend): Route[] {
  return []
}
