import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { groupAwards, haveSameRows } from '../../domain/awards/awardList'
import { joinDetails } from '../../domain/text'
import type { AwardItem } from '../../generated/api'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'
import { formatDen } from '../dens/denDisplay'
import ListGrouped from '../kit/ListGrouped'
import BarAwardProgress from './BarAwardProgress'
import ButtonCheckAll from './ButtonCheckAll'
import RowAward from './RowAward'

type Props = {
  emptyState: React.ReactElement
  header?: React.ReactElement
  meetingId: string
  onEdit?: (item: AwardItem) => void
}

/** A meeting's award checklist, by den and scout. Checking an award does not render the list. */
export default function ListAwards(props: Props): React.ReactElement {
  const { emptyState, header, meetingId, onEdit } = props
  const { t } = useTranslation()
  const awards = useAppSelector((state) => selectMeetingAwards(state, meetingId), haveSameRows)
  const scouts = useAppSelector((state) => selectMeetingRoster(state, meetingId))
  const denAwards = useMemo(() => groupAwards(awards, scouts), [awards, scouts])
  const groups = denAwards.map(({ den, recipients }) => {
    const awardIds = recipients.flatMap((recipient) => recipient.awards.map(({ id }) => id))
    return {
      action: <ButtonCheckAll awardIds={awardIds} den={den} />,
      data: awardIds,
      key: `den ${den?.id}`,
      title: joinDetails(formatDen(den), t('awards.count', { count: awardIds.length })),
    }
  })
  return (
    <ListGrouped
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <>
          {header}
          {awards.length > 0 && <BarAwardProgress meetingId={meetingId} />}
        </>
      }
      groups={groups}
      keyExtractor={(awardId) => awardId}
      renderRow={(awardId) => <RowAward awardId={awardId} onEdit={onEdit} />}
    />
  )
}
