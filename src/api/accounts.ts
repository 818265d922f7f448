import type { Session, SessionInputRequest, User, UserInputRequest } from '../generated/api'
import type { HttpClient } from './httpClient'

export async function createSession(http: HttpClient, body: SessionInputRequest): Promise<Session> {
  // An expired bearer token would make the server refuse the new sign-in.
  return (await http.post('/auth/session', body, { headers: { Authorization: false } })).data
}

export async function deleteSession(http: HttpClient): Promise<void> {
  await http.delete('/auth/session')
}

export async function deleteOtherSessions(http: HttpClient): Promise<void> {
  await http.delete('/auth/other-sessions')
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/me/account')
}

export async function getProfile(http: HttpClient): Promise<User> {
  return (await http.get('/me')).data
}

export async function updateProfile(http: HttpClient, body: UserInputRequest): Promise<User> {
  return (await http.put('/me', body)).data
}

export async function confirmAdult(http: HttpClient): Promise<User> {
  return (await http.post('/me/adult-confirmation')).data
}
