export const INVITE_CODE_LENGTH = 8

/** Returns the code in an invite link, or in a pasted message that contains one. */
export function parseInviteLink(text: string): string | null {
  return /\/join\/([a-z0-9]{8})\b/i.exec(text)?.[1]?.toUpperCase() ?? null
}

/** Reduces entered or pasted text to at most 8 uppercase code characters. */
export function normalizeInviteCode(text: string): string {
  const code = parseInviteLink(text) ?? text.replace(/[^a-z0-9]/gi, '')
  return code.toUpperCase().slice(0, INVITE_CODE_LENGTH)
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`
}

export function buildInviteLink(appLinkOrigin: string, code: string): string {
  return `${appLinkOrigin}/join/${code}`
}
