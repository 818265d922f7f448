import type { Pack } from '../../generated/api'

// What a user may enter before the number itself, as in "Pack #42".
const NUMBER_PREFIX_PATTERN = /^(pack\s*)?(#|no\.?)?\s*(?=\d)/i

/** Trims the name, and reduces the number to what follows "Pack", which the app adds itself. */
export function normalizePackProfile<Profile extends Pick<Pack, 'name' | 'number'>>(
  profile: Profile,
): Profile {
  const number = profile.number.trim().replace(NUMBER_PREFIX_PATTERN, '')
  return { ...profile, name: profile.name.trim(), number }
}
