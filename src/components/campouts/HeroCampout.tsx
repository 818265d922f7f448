import { useTranslation } from 'react-i18next'

import { convertToLocalTimes, getLastDate } from '../../domain/calendar/eventTimes'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { getEventTrip, resolveTrip } from '../../domain/campouts/trip'
import { joinDetails } from '../../domain/text'
import type { Campout } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import AppText from '../kit/AppText'
import ScreenHero from '../layout/ScreenHero'
import BannerCanceled from '../notices/BannerCanceled'
import BannerTripOverrides from './BannerTripOverrides'
import { formatDateRange } from './formatDateRange'

type Props = { campout: Campout; children: React.ReactNode; event: ResolvedEvent }

/** The planner's header and its warnings. `children` straddles the header's edge. */
export default function HeroCampout(props: Props): React.ReactElement {
  const { campout, children, event } = props
  const { t } = useTranslation()
  const timeZone = useAppSelector(selectTimeZone)
  const times = convertToLocalTimes(event, timeZone)
  const { destination } = resolveTrip(campout, getEventTrip(event, timeZone))
  const attendeeCount = useAppSelector((state) => selectEventHeadcount(state, event.id)?.total ?? 0)
  // The street address that follows the site's name is left to the tour plan.
  const [siteName] = destination.split(/[,\n]/)
  return (
    <>
      <ScreenHero card={children}>
        <AppText align="center" color="onHeaderMuted" numberOfLines={2} variant="detail">
          {joinDetails(
            formatDateRange(times.startDate, getLastDate(times)),
            siteName,
            attendeeCount > 0 && t('campouts.attendeeCount', { count: attendeeCount }),
          )}
        </AppText>
      </ScreenHero>
      <BannerCanceled event={event} />
      <BannerTripOverrides campout={campout} event={event} />
    </>
  )
}
