import CalendarIcon from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import type { FinishedRun } from '../../domain/live/summary'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import HeroIllustrated from '../brand/HeroIllustrated'
import { useClockFormat } from '../hooks/useClockFormat'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import { formatPace, formatRunTimes } from '../live/runDisplay'
import CardAttendance from './CardAttendance'
import type { WrapUpForm } from './useWrapUp'

type Props = { form: WrapUpForm; meeting: ResolvedMeeting; run: FinishedRun | undefined }

export default function HeroWrapUp(props: Props): React.ReactElement {
  const { form, meeting, run } = props
  const { t } = useTranslation()
  const clock = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  return (
    <HeroIllustrated card={<CardAttendance form={form} meeting={meeting} />} illustration="medal">
      <HeroTitle title={t('progress.wrapUp.title')} />
      <HeroDetail
        icon={CalendarIcon}
        text={joinDetails(meeting.title, formatDate(meeting.date, 'monthDay'))}
      />
      {run && (
        <HeroDetail
          icon={Clock}
          text={joinDetails(formatRunTimes(run, clock, timeZone), formatPace(run, 'shortPace'))}
        />
      )}
    </HeroIllustrated>
  )
}
