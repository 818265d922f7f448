import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Signpost from 'lucide-react-native/icons/signpost'
import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import {
  convertToOverrides,
  getEventTrip,
  listOutdatedOverrides,
  resolveTrip,
  type Trip,
  type TripField,
} from '../../domain/campouts/trip'
import { buildUpdate } from '../../domain/records/changes'
import type { Campout } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { saveChanges } from '../../redux/planning/planningThunks'
import { useClockFormat } from '../hooks/useClockFormat'
import BannerNotice from '../kit/BannerNotice'
import { useShowActions } from '../sheets/useShowActions'
import { formatTrip } from './tourFields'

type Props = { campout: Campout; event: ResolvedEvent }

/** Flags the overrides that the event has changed since, one at a time, the destination first. */
export default function BannerTripOverrides(props: Props): React.ReactElement | null {
  const { campout, event } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showActions = useShowActions()
  const clock = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const eventTrip = getEventTrip(event, timeZone)
  const [outdatedField] = listOutdatedOverrides(campout, eventTrip)
  if (!outdatedField) {
    return null
  }

  function showChoices(field: TripField): void {
    const describeChoice = (trip: Trip) => ({
      detail: formatTrip(trip, clock, timeZone)[field],
      onPress() {
        const overrides = convertToOverrides(trip, [field], eventTrip)
        dispatch(saveChanges([buildUpdate('campout', campout, overrides)]))
      },
    })
    showActions(t(`campouts.tour.outdated.${field}.question`), [
      { ...describeChoice(eventTrip), icon: CalendarSync, label: t('campouts.tour.matchEvent') },
      {
        ...describeChoice(resolveTrip(campout, eventTrip)),
        icon: Signpost,
        label: t('campouts.tour.keepOverride'),
        tone: 'neutral',
      },
    ])
  }

  return (
    <BannerNotice
      action={{ label: t('campouts.tour.review'), onPress: () => showChoices(outdatedField) }}
      icon={CalendarClock}
      message={t(`campouts.tour.outdated.${outdatedField}.notice`)}
    />
  )
}
