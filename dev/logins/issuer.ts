import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto'
import { createServer, type Server } from 'node:http'

import { SignJWT } from 'jose'

import type { Provider, SessionInputRequest } from '../../src/generated/api'
import { getLoginName, type Login } from './testAccounts'

const CLIENT_ID = 'com.denlight.app'
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' }

/** Creates a server that signs Google- and Apple-shaped identity tokens with a fresh key. */
export function createIssuer(): Server {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const keyId = randomUUID()

  async function createCredential(provider: Provider, login: Login): Promise<SessionInputRequest> {
    const nonce = randomUUID()
    const identityToken = await new SignJWT({ nonce: hashText(nonce) })
      .setProtectedHeader({ alg: 'RS256', kid: keyId })
      .setIssuer(ISSUERS[provider])
      .setAudience(CLIENT_ID)
      .setSubject(hashText(login))
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey)
    return {
      provider,
      identityToken,
      nonce,
      authorizationCode: randomUUID(),
      displayName: getLoginName(login),
    }
  }

  const handlers: Record<string, (query: URLSearchParams) => object> = {
    '/credential': (query) =>
      createCredential(
        query.get('provider') === 'apple' ? 'apple' : 'google',
        query.get('login') ?? '',
      ),
    '/google/certs': () => ({ [keyId]: publicKey.export({ format: 'pem', type: 'spki' }) }),
    '/apple/keys': () => ({
      keys: [{ ...publicKey.export({ format: 'jwk' }), alg: 'RS256', kid: keyId, use: 'sig' }],
    }),
    '/apple/token': () => ({ refresh_token: randomUUID() }),
    '/apple/revoke': () => ({}),
  }

  return createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost')
    const body = await handlers[pathname]?.(searchParams)
    response.writeHead(body ? 200 : 404, { 'Content-Type': 'application/json' })
    response.end(JSON.stringify(body))
  })
}

/** The server settings that make its real token verification trust the issuer at `issuerUrl`. */
export function createIssuerEnvironment(issuerUrl: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  return {
    GOOGLE_CERTS_URL: `${issuerUrl}/google/certs`,
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    APPLE_AUTH_URL: `${issuerUrl}/apple`,
    APPLE_CLIENT_IDS: CLIENT_ID,
    APPLE_KEY_ID: 'TESTKEY001',
    APPLE_PRIVATE_KEY: String(privateKey.export({ format: 'pem', type: 'pkcs8' })),
    APPLE_TEAM_ID: 'TESTTEAM01',
  }
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex')
}
