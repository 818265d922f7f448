/** Sent with every request and socket handshake. Below its minimum, the server responds 426. */
export const API_VERSION = '2'
export const API_VERSION_HEADERS = { 'Denlight-Api-Version': API_VERSION }

export function buildSocketHeaders(token: string): Record<string, string> {
  return { ...API_VERSION_HEADERS, Authorization: `Bearer ${token}` }
}
