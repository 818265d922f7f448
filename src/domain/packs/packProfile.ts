import type { Pack } from '../../generated/api'

// What a user may enter before the number itself, as in "Pack #42".
const NUMBER_PREFIX_PATTERN = /^(pack\s*)*(#|no\.?)?\s*(?=\d)|^pack\s+/i

/** Returns what follows "Pack", which the app adds itself. */
export function normalizePackNumber(number: string): string {
  return number.trim().replace(NUMBER_PREFIX_PATTERN, '')
}

export function normalizePackProfile<Profile extends Pick<Pack, 'name' | 'number'>>(
  profile: Profile,
): Profile {
  return { ...profile, name: profile.name.trim(), number: normalizePackNumber(profile.number) }
}
