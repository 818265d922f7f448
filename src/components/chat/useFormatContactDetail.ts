import { joinDetails } from '../../domain/text'
import type { Contact } from '../../generated/api'
import { useFormatDens } from '../dens/useFormatDens'
import { useFormatPosition } from '../members/useFormatPosition'
import { formatRole } from './chatDisplay'

/** Returns a function that formats a contact's position or role, and their household's dens. */
export function useFormatContactDetail(): (contact: Contact) => string {
  const formatDens = useFormatDens()
  const formatPosition = useFormatPosition()
  return (contact) =>
    joinDetails(formatPosition(contact) || formatRole(contact.role), formatDens(contact.denIds))
}
