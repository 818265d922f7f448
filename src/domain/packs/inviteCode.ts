import { INVITE_CODE_LENGTH } from '../limits'

/** The codes of a join link. One that the link lacks is empty. */
export type JoinCodes = { familyCode: string; inviteCode: string }

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2
const GROUP_PATTERN = `[A-HJ-NP-Z2-9]{${GROUP_LENGTH}}`
const CODE_PATTERN = `([a-z0-9]{${INVITE_CODE_LENGTH}})\\b`
// Takes the invite code's position in the link of a parent, who has none.
const FAMILY_SEGMENT = 'family'
const LINK_PATTERN = new RegExp(
  `/join/(?:${CODE_PATTERN}|${FAMILY_SEGMENT}\\b)(?:#${CODE_PATTERN})?`,
  'i',
)
// The result of formatInviteCode. Its case and alphabet tell it from the words around it.
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_PATTERN}\\s${GROUP_PATTERN}\\b`)

/** Returns the codes in a join link, or in a pasted message that contains one. */
export function parseJoinLink(text: string): JoinCodes | null {
  const match = LINK_PATTERN.exec(text.toUpperCase())
  return match && { familyCode: match[2] ?? '', inviteCode: match[1] ?? '' }
}

/** Reduces entered or pasted text to the uppercase characters of an invite code. */
export function normalizeInviteCode(text: string): string {
  return parseJoinLink(text)?.inviteCode ?? normalizeCode(text)
}

/** Like normalizeInviteCode, but takes a link's family code. */
export function normalizeFamilyCode(text: string): string {
  return parseJoinLink(text)?.familyCode || normalizeCode(text)
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`
}

export function buildInviteLink(appLinkOrigin: string, code: string): string {
  return `${appLinkOrigin}/join/${code}`
}

/** `familyCode` is the fragment, which a browser does not send to the server. */
export function buildFamilyLink(
  appLinkOrigin: string,
  familyCode: string,
  inviteCode: string | undefined,
): string {
  return `${buildInviteLink(appLinkOrigin, inviteCode ?? FAMILY_SEGMENT)}#${familyCode}`
}

function normalizeCode(text: string): string {
  const code = FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text
  return code
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH)
}
