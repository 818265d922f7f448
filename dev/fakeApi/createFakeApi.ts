import type { Provider, SessionInputRequest } from '../../src/generated/api'
import type { Services } from '../../src/global/services/Services'
import { getLoginName, type Login } from '../logins/testAccounts'
import { createChannelRoutes } from './chat/channelRoutes'
import { FakeChat } from './chat/FakeChat'
import { createGroupRoutes } from './chat/groupRoutes'
import { createMessageRoutes } from './chat/messageRoutes'
import { createNoticeBoardRoutes } from './chat/noticeBoardRoutes'
import { createFakeAdapter } from './createFakeAdapter'
import { createFakeSocketFactory } from './createFakeSocketFactory'
import { FakeBackend } from './FakeBackend'
import { createAccountRoutes } from './routes/accountRoutes'
import { createFeedRoutes } from './routes/feedRoutes'
import { createHouseholdRoutes } from './routes/householdRoutes'
import { createLibraryRoutes } from './routes/libraryRoutes'
import { createMemberRoutes } from './routes/memberRoutes'
import { createNoticeRoutes } from './routes/noticeRoutes'
import { createNotificationRoutes } from './routes/notificationRoutes'
import { createPackRoutes } from './routes/packRoutes'
import { createResponseRoutes } from './routes/responseRoutes'
import { createSyncRoutes } from './routes/syncRoutes'

export type ApiConnection = Pick<Services, 'apiBaseUrl' | 'httpAdapter' | 'openSocket'>

const ROUTE_FACTORIES = [
  createAccountRoutes,
  createChannelRoutes,
  createFeedRoutes,
  createGroupRoutes,
  createHouseholdRoutes,
  createLibraryRoutes,
  createMemberRoutes,
  createMessageRoutes,
  createNoticeBoardRoutes,
  createNoticeRoutes,
  createNotificationRoutes,
  createPackRoutes,
  createResponseRoutes,
  createSyncRoutes,
]

/** An in-memory API with the server's response shapes, status codes and sync rules. */
export function createFakeApi(backend = new FakeBackend()): ApiConnection {
  const chat = new FakeChat(backend)
  return {
    // Empty, so that a `logoPath`, which is a data URL here, is a whole address.
    apiBaseUrl: '',
    httpAdapter: createFakeAdapter(
      ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(backend, chat)),
    ),
    openSocket: createFakeSocketFactory(backend, chat),
  }
}

export async function createFakeCredential(
  provider: Provider,
  login: Login,
): Promise<SessionInputRequest> {
  return { provider, identityToken: login, displayName: getLoginName(login) }
}
