import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import BannerTripOverrides from '../../components/campouts/BannerTripOverrides'
import { useClockFormat } from '../../components/hooks/useClockFormat'
import { useFormatEventTimes } from '../../components/hooks/useFormatEventTimes'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { formatPackName } from '../../components/packs/formatPackName'
import { createPacketDocument } from '../../components/printing/packetDocument'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { useEventFamilyTable } from '../../components/printing/useEventFamilyTable'
import { getEventTrip } from '../../domain/campouts/trip'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { selectGear } from '../../redux/campouts/campoutSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectEventHeadcount, selectEventSheets } from '../../redux/responses/responseSelectors'

type Props = StaticScreenProps<{ eventId: string }>

export default function PacketPreview(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const clock = useClockFormat()
  const formatEventTimes = useFormatEventTimes()
  const event = useAppSelector((state) => selectEvent(state, eventId))
  const campout = useAppSelector((state) => selectRecord(state, 'campout', eventId))
  const gear = useShallowSelector((state) => selectGear(state, eventId))
  const profile = useAppSelector(selectPackProfile)
  const headcount = useAppSelector((state) => selectEventHeadcount(state, eventId))
  const sheets = useAppSelector((state) => selectEventSheets(state, eventId))
  const families = useEventFamilyTable(eventId)
  if (!event || !campout) {
    return (
      <ScreenMissing message={t('campouts.missing.message')} title={t('campouts.missing.title')} />
    )
  }
  const document = createPacketDocument({
    campout,
    clock,
    event,
    eventTimesText: formatEventTimes(event),
    eventTrip: getEventTrip(event, profile.timeZone),
    families,
    gear,
    headcount,
    packName: formatPackName(profile),
    // Claims load with the headcount. Without them, every spot would print as open.
    sheets: headcount ? sheets : [],
    timeZone: profile.timeZone,
  })
  return (
    <ScreenPrintPreview
      document={document}
      notice={<BannerTripOverrides campout={campout} event={event} />}
      title={t('printing.packet.action')}
    />
  )
}
