import type { TestApi, TestMember } from '../../test/support/TestApi'
import type { Login } from '../logins/testAccounts'

/** The demo pack after its members have joined. */
export type DemoPack = { api: TestApi; getMember: (login: Login) => TestMember }
