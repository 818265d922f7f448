import { INVITE_CODE_LENGTH } from '../limits'

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2
const GROUP_PATTERN = `[A-HJ-NP-Z2-9]{${GROUP_LENGTH}}`
const LINK_PATTERN = new RegExp(`/join/([a-z0-9]{${INVITE_CODE_LENGTH}})\\b`, 'i')
// The result of formatInviteCode. Its case and alphabet tell it from the words around it.
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_PATTERN}\\s${GROUP_PATTERN}\\b`)

/** Returns the code in an invite link, or in a pasted message that contains one. */
export function parseInviteLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null
}

/** Reduces entered or pasted text to the uppercase characters of one code. */
export function normalizeInviteCode(text: string): string {
  return parseInviteLink(text) ?? normalizeFamilyCode(text)
}

/** Like normalizeInviteCode, but ignores a link, whose code is the pack's. */
export function normalizeFamilyCode(text: string): string {
  const code = FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text
  return code
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH)
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`
}

export function buildInviteLink(appLinkOrigin: string, code: string): string {
  return `${appLinkOrigin}/join/${code}`
}
