import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { canToggleClaim, countOpenSpots } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import type { FamilySheet } from '../../generated/api'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileDate from '../kit/TileDate'
import TileIcon from '../kit/TileIcon'
import ButtonClaim from './ButtonClaim'

type Props = {
  /** Set it where the row is shown apart from its event. */
  event?: CalendarEntry
  isClosed?: boolean
  sheet: FamilySheet
}

export default function RowFamilySheet(props: Props): React.ReactElement {
  const { event, isClosed, sheet } = props
  const { t } = useTranslation()
  const isNarrowScreen = useIsNarrowScreen()
  const openSpotCount = isClosed ? 0 : countOpenSpots(sheet)
  const spotsText =
    openSpotCount > 0 &&
    !sheet.hasOwnClaim &&
    t(event ? 'responses.sheet.spotsLeftShort' : 'responses.sheet.spotsLeft', {
      count: openSpotCount,
    })
  // A narrow screen has no room for the tile, so the date moves into the text.
  const dateText = event && isNarrowScreen && formatDate(event.startDate, 'monthDay')
  const tone = sheet.hasOwnClaim ? 'success' : 'orange'
  const tile = event ? (
    <TileDate caption="shortMonth" date={event.startDate} tone={tone} />
  ) : (
    <TileIcon icon={HandHelping} tone={tone} />
  )
  return (
    <RowItem
      detail={joinDetails(spotsText, event?.title, dateText)}
      leading={!isNarrowScreen && tile}
      title={sheet.item}
      trailing={
        !isClosed && canToggleClaim(sheet) ? (
          <ButtonClaim sheet={sheet} />
        ) : (
          <Tag label={t(isClosed ? 'responses.sheet.closed' : 'responses.sheet.full')} />
        )
      }
    />
  )
}
