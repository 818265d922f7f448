import { getProfile } from '../../src/api/accounts'
import { getText, signInFromWelcome, startWithoutAccount, tapButton, tapTab, completeSignIn, restartApp, getButton } from './support/actions'
import { expect, test } from './support/fixtures'
