import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { listSuggestedSheets } from '../../domain/family/suggestedSheets'
import {
  type EventSheet,
  listOpenSheets,
  type ResolvedFamilySheet,
} from '../../domain/responses/sheets'
import { addDays } from '../../domain/time/localTime'
import { selectHouseholdEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeedSheetsByEventId, selectOwnRsvps } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../hooks/useLocalNow'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowFamilySheet from '../signups/RowFamilySheet'

const MAX_ROW_COUNT = 2

/** The jobs that need help, and the user's own. Those come first from the day before one is due. */
export default function SectionsSignups(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const entries = useAppSelector(selectHouseholdEntries)
  const rsvps = useAppSelector(selectOwnRsvps)
  const openSheets = listOpenSheets(entries, useAppSelector(selectFeedSheetsByEventId), now)
  const suggestedSheets = listSuggestedSheets(openSheets, rsvps, now.date)
  const ownSheets = openSheets.filter(({ sheet }) => sheet.hasOwnClaim)
  const isOwnSheetImminent = ownSheets.some(
    ({ event, sheet }) => (sheet.shift?.start.date ?? event.startDate) <= addDays(now.date, 1),
  )

  function renderLink(accessibilityLabel?: string): React.ReactElement {
    return (
      <ButtonLink
        accessibilityLabel={accessibilityLabel}
        label={t('family.seeAll')}
        onPress={() => navigation.navigate('FamilySignups')}
      />
    )
  }

  const ownSection = ownSheets.length > 0 && (
    <Section action={renderLink(t('family.seeAllSignups'))} title={t('family.ownSignups')}>
      {renderRows(ownSheets)}
    </Section>
  )
  return (
    <>
      {isOwnSheetImminent && ownSection}
      {suggestedSheets.length > 0 && (
        <Section action={renderLink()} title={t('family.helpNeeded')}>
          {renderRows(suggestedSheets)}
        </Section>
      )}
      {!isOwnSheetImminent && ownSection}
    </>
  )
}

function renderRows(rows: readonly EventSheet<ResolvedFamilySheet>[]): React.ReactElement {
  return (
    <CardRows>
      {rows.slice(0, MAX_ROW_COUNT).map((row) => (
        <RowFamilySheet key={row.sheet.id} {...row} />
      ))}
    </CardRows>
  )
}
