export const INVITE_CODE_LENGTH = 8

// The result of formatInviteCode. Its case and alphabet tell it from the words around it.
const FORMATTED_CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{4}\s[A-HJ-NP-Z2-9]{4}\b/

/** Returns the code in an invite link, or in a pasted message that contains one. */
export function parseInviteLink(text: string): string | null {
  return /\/join\/([a-z0-9]{8})\b/i.exec(text)?.[1]?.toUpperCase() ?? null
}

/** Reduces entered or pasted text to at most 8 uppercase code characters. */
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
  return `${code.slice(0, 4)} ${code.slice(4)}`
}

export function buildInviteLink(appLinkOrigin: string, code: string): string {
  return `${appLinkOrigin}/join/${code}`
}
