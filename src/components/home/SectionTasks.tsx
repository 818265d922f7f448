import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectMoveTarget, selectOwnAdmissions } from '../../redux/home/homeSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectImminentChangedEventIds } from '../../redux/notices/noticeSelectors'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import CardAdmissions from '../chat/CardAdmissions'
import { useLocalNow } from '../hooks/useLocalNow'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import RowWhoKnows from '../notices/RowWhoKnows'
import { useNoticeContent } from '../notices/useNoticeContent'
import RowMoveRecords from '../packs/RowMoveRecords'
import { useHomeTasks } from './useHomeTasks'

type Props = { overdueMeeting: ResolvedMeeting | undefined }

/** Lists this leader's pending tasks. */
export default function SectionTasks(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const now = useLocalNow()
  const tasks = useHomeTasks(props.overdueMeeting)
  const admissions = useShallowSelector((state) => selectOwnAdmissions(state, now.date))
  const eventIds = useShallowSelector((state) => selectImminentChangedEventIds(state, now))
  const notice = useNoticeContent({ eventIds })
  const hasUnreached = useAppSelector((state) =>
    selectHouseholdReach(state, { eventIds })?.some(({ status }) => status === 'unreached'),
  )
  const headline = hasUnreached ? notice?.headline : undefined
  const moveTarget = useAppSelector(selectMoveTarget)
  const hasRows = headline !== undefined || moveTarget !== undefined || tasks.length > 0
  if (!hasRows && admissions.length === 0) {
    return null
  }
  return (
    <Section title={t('home.tasks.title')}>
      {hasRows && (
        <CardRows>
          {headline !== undefined && <RowWhoKnows eventIds={eventIds} title={headline} />}
          {moveTarget && <RowMoveRecords pack={moveTarget} />}
          {tasks.map(({ icon, tone, ...row }) => (
            <RowItem key={row.title} {...row} leading={<TileIcon icon={icon} tone={tone} />} />
          ))}
        </CardRows>
      )}
      <CardAdmissions admissions={admissions} />
    </Section>
  )
}
