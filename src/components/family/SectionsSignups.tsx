import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { countOpenSpots, type ResolvedFamilySheet } from '../../domain/responses/sheets'
import { hasShiftEnded } from '../../domain/responses/shifts'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../calendar/useLocalNow'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import { useUpcomingEvents } from '../responses/useUpcomingEvents'
import RowFamilySheet from '../signups/RowFamilySheet'
import type { AgendaItem } from './useFamilyAgenda'

const MAX_OPEN_SHEET_COUNT = 3

type Props = { agenda: readonly AgendaItem[] }

/** The open sheets of the family's own events, then the user's claims on any event. */
export default function SectionsSignups(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const events = useUpcomingEvents(selectFeedEntries)
  const sheetsByEventId = useAppSelector(selectFeedSheetsByEventId)
  const agendaEntryIds = new Set(props.agenda.map(({ entry }) => entry.id))
  const signups = events.flatMap((event) =>
    (sheetsByEventId.get(event.id) ?? [])
      .filter(({ shift }) => !hasShiftEnded(shift, now))
      .map((sheet) => ({ event, sheet })),
  )
  const ownSignups = signups.filter(({ sheet }) => sheet.hasOwnClaim)
  const openSignups = signups
    .filter(({ sheet }) => !sheet.hasOwnClaim && countOpenSpots(sheet) > 0)
    .filter(({ event }) => agendaEntryIds.has(event.id))
  const allSignupsLink = (
    <ButtonLink label={t('family.seeAll')} onPress={() => navigation.navigate('FamilySignups')} />
  )

  return (
    <>
      {openSignups.length > 0 && (
        <Section action={allSignupsLink} title={t('family.helpNeeded')}>
          <CardRows>{openSignups.slice(0, MAX_OPEN_SHEET_COUNT).map(renderSignup)}</CardRows>
        </Section>
      )}
      {ownSignups.length > 0 && (
        <Section title={t('family.ownSignups')}>
          <CardRows>{ownSignups.map(renderSignup)}</CardRows>
        </Section>
      )}
    </>
  )
}

function renderSignup(signup: {
  event: CalendarEntry
  sheet: ResolvedFamilySheet
}): React.ReactElement {
  return <RowFamilySheet key={signup.sheet.id} {...signup} />
}
