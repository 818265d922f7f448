import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import {
  canToggleClaim,
  countOpenSpots,
  type ResolvedFamilySheet,
} from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { formatShift } from '../calendar/formatShift'
import { useClockFormat } from '../hooks/useClockFormat'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileDate from '../kit/TileDate'
import TileIcon from '../kit/TileIcon'
import ButtonClaim from './ButtonClaim'
import TagsContributions from './TagsContributions'
import { useIsSheetOpen } from './useIsSheetOpen'

type Props = {
  /** Set it where the row is shown apart from its event. */
  event?: CalendarEntry
  /** Set it under a heading that names the job, so that the shift's time is the title. */
  isGrouped?: boolean
  sheet: ResolvedFamilySheet
}

export default function RowFamilySheet(props: Props): React.ReactElement {
  const { event, isGrouped, sheet } = props
  const { contributions, hasOwnClaim, item, ownContribution, shift } = sheet
  const { t } = useTranslation()
  const clock = useClockFormat()
  const hasTile = !useIsNarrowScreen() && !isGrouped
  const isClosed = !useIsSheetOpen(sheet, selectFeedEntries)
  const shiftText = shift && formatShift(shift, clock)

  function formatSpots(): string | null {
    const count = countOpenSpots(sheet)
    if (ownContribution) {
      return t('signups.contribution.own', { contribution: ownContribution })
    }
    if (isClosed || (event && hasOwnClaim)) {
      return null
    }
    const isAbbreviated = event !== undefined || (shift !== null && !isGrouped)
    return count > 0
      ? t(isAbbreviated ? 'responses.sheet.spotsLeftShort' : 'responses.sheet.spotsLeft', { count })
      : t('signups.helperCount', { count: sheet.claimCount })
  }

  function renderStatus(): React.ReactElement {
    if (isClosed) {
      return <Tag label={t('responses.sheet.closed')} />
    }
    return canToggleClaim(sheet) ? (
      <ButtonClaim sheet={sheet} />
    ) : (
      <Tag icon={Check} label={t('responses.sheet.full')} tone="success" />
    )
  }

  return (
    <>
      <RowItem
        detail={joinDetails(
          !isGrouped && shiftText,
          formatSpots(),
          event && formatEvent(event, sheet, hasTile),
        )}
        leading={hasTile && renderTile(sheet, event)}
        title={(isGrouped && shiftText) || item}
        trailing={renderStatus()}
      />
      {!event && contributions.length > 0 && (
        <View style={styles.contributions}>
          <TagsContributions contributions={contributions} />
        </View>
      )}
    </>
  )
}

/** Adds the date if neither the tile nor the shift's text shows it. */
function formatEvent(
  event: CalendarEntry,
  { shift }: ResolvedFamilySheet,
  hasTile: boolean,
): string {
  const isDateShown = hasTile || shift?.isDateImplied === false
  return joinDetails(event.title, !isDateShown && formatDate(event.startDate, 'monthDay'))
}

function renderTile(sheet: ResolvedFamilySheet, event?: CalendarEntry): React.ReactElement {
  const { asksContribution, hasOwnClaim, shift } = sheet
  const tone = hasOwnClaim ? 'success' : 'orange'
  if (event) {
    return <TileDate caption="shortMonth" date={shift?.start.date ?? event.startDate} tone={tone} />
  }
  const helpIcon = shift ? Clock : HandHelping
  return <TileIcon icon={asksContribution ? ShoppingBasket : helpIcon} tone={tone} />
}

const styles = StyleSheet.create({
  contributions: { marginTop: -3, paddingBottom: 12, paddingHorizontal: 14 },
})
