import { useTranslation } from 'react-i18next'

import { convertToLocalTimes, getLastDate } from '../../domain/calendar/eventTimes'
import { joinDetails } from '../../domain/text'
import type { Campout, Event } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import BannerCanceled from '../calendar/BannerCanceled'
import AppText from '../kit/AppText'
import ScreenHero from '../layout/ScreenHero'
import BannerTripDates from './BannerTripDates'
import { formatDateRange } from './formatDateRange'

type Props = { campout: Campout; children: React.ReactNode; event: Event }

/** The planner's header and its warnings. `children` straddles the header's edge. */
export default function HeroCampout(props: Props): React.ReactElement {
  const { campout, children, event } = props
  const { t } = useTranslation()
  const times = convertToLocalTimes(event, useAppSelector(selectTimeZone))
  const attendeeCount = useAppSelector((state) => selectEventHeadcount(state, event.id)?.total ?? 0)
  // The street address that follows the site's name is left to the tour plan.
  const [siteName] = campout.destination.split(/[,\n]/)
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
      <BannerTripDates campout={campout} event={event} />
    </>
  )
}
