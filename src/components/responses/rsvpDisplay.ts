import { type Party, PARTY_FIELDS } from '../../domain/responses/rsvp'
import { i18n } from '../../global/translations/i18n'

/** "1 adult, 2 scouts". Counts of zero are left out. */
export function formatParty(party: Party): string {
  return PARTY_FIELDS.filter((field) => party[field] > 0)
    .map((field) => i18n.t(`responses.party.counts.${field}`, { count: party[field] }))
    .join(', ')
}
