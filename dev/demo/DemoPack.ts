import type { Login } from '../logins/testAccounts'
import type { TestApi, TestMember } from '../seeding/TestApi'

/** The demo pack after its members have joined. */
export type DemoPack = { api: TestApi; getMember: (login: Login) => TestMember }
