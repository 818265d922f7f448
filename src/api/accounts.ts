import type {
  Language,
  Session,
  SessionInputRequest,
  User,
  UserInputRequest,
} from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function createSession(http: HttpClient, body: SessionInputRequest): Promise<Session> {
  // An expired bearer token would make the server reject the new sign-in.
  return sendRequest(http, 'post', '/auth/session', { body, headers: { Authorization: false } })
}

export function deleteSession(http: HttpClient): Promise<void> {
  return sendRequest(http, 'delete', '/auth/session', {})
}

export function deleteOtherSessions(http: HttpClient): Promise<void> {
  return sendRequest(http, 'delete', '/auth/other-sessions', {})
}

export function deleteAccount(http: HttpClient): Promise<void> {
  return sendRequest(http, 'delete', '/me/account', {})
}

export function getProfile(http: HttpClient): Promise<User> {
  return sendRequest(http, 'get', '/me', {})
}

export function updateProfile(http: HttpClient, body: UserInputRequest): Promise<User> {
  return sendRequest(http, 'put', '/me', { body })
}

export function updateLanguage(http: HttpClient, language: Language): Promise<User> {
  return sendRequest(http, 'put', '/me/language', { body: { language } })
}

export function confirmAdult(http: HttpClient): Promise<User> {
  return sendRequest(http, 'post', '/me/adult-confirmation', {})
}
