import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'

import type { AdventureRequirement } from '../../domain/progress/requirements'
import { hasRequirement, type ScoutProgress } from '../../domain/progress/scoutProgress'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useAppTheme } from '../../global/theme/theme'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import type { SetCredit } from './useSetCredit'

type Props = {
  detail?: string
  /** Opens the wrap-up of the meeting that gave the credit. */
  onOpenMeeting?: (meetingId: string) => void
  onSetCredit: SetCredit
  progress: ScoutProgress
  requirement: AdventureRequirement
  title: string
}

/** One scout's requirement. It is a checkbox unless a meeting or an award gives the credit. */
export default function RowCredit(props: Props): React.ReactElement {
  const { detail, onOpenMeeting, onSetCredit, progress, requirement, title } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const credit = progress.credits.get(requirement.id)
  const meeting = credit?.meeting
  const checkIcon = <CircleCheck color={colors.success} size={24} />
  if (meeting) {
    const values = { date: formatDate(meeting.date, 'monthDay'), title: meeting.title }
    return (
      <RowItem
        detail={joinDetails(detail, t('progress.scout.doneAt', values))}
        leading={checkIcon}
        onPress={onOpenMeeting && (() => onOpenMeeting(meeting.id))}
        showsFullText
        title={title}
      />
    )
  }
  if (!credit && hasRequirement(progress, requirement)) {
    return (
      <RowItem
        detail={t('progress.scout.byAward')}
        leading={checkIcon}
        showsFullText
        title={title}
      />
    )
  }
  return (
    <RowCheckbox
      detail={detail}
      isChecked={credit !== undefined}
      onChange={(isChecked) => onSetCredit([progress.scout.id], [requirement], isChecked)}
      showsFullText
      title={title}
    />
  )
}
