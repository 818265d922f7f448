import { MAX_URL_LENGTH } from '../limits'

const URL_PATTERN =
  /^(?:(https?|webcals?):\/\/)?([\w-]+(?:\.[\w-]+)+|localhost)((?::\d+)?(?:[/?#].*)?)$/i

/** Returns the address to request for a pasted link, or undefined if `text` is not a link. */
export function normalizeCalendarUrl(text: string): string | undefined {
  const [, scheme = '', host, remainder = ''] = URL_PATTERN.exec(text.trim()) ?? []
  if (!host) {
    return undefined
  }
  const protocol = scheme.toLowerCase() === 'http' ? 'http' : 'https'
  const url = `${protocol}://${host.toLowerCase()}${remainder.replaceAll(' ', '%20')}`
  return url.length <= MAX_URL_LENGTH ? url : undefined
}

/** The rest of a subscription link is often a secret, so only its host is ever shown. */
export function getUrlHost(url: string): string {
  return URL_PATTERN.exec(url)?.[2] ?? ''
}
