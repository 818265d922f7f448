import type { Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'

export function createChatRoutes(_backend: FakeBackend): Route[] {
  return []
}
