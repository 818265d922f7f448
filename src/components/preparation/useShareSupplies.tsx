import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { listSupplySources } from '../../domain/preparation/checklist'
import { mergeSupplies } from '../../domain/preparation/supplies'
import { formatBulletList, joinDetails, joinParagraphs } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { useAppStore } from '../../redux/hooks'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import {
  selectFollowingMeetings,
  selectMeetingScoutCount,
} from '../../redux/preparation/preparationSelectors'
import ModalSharePreview, { type ShareVersion } from '../sharing/ModalSharePreview'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatSupply } from './preparationDisplay'

const MEETING_COUNTS = [1, 2, 4, 8]

/** Returns a function that previews a shopping list for a meeting, or for it and the next ones. */
export function useShareSupplies(): (meeting: ResolvedMeeting) => void {
  const { t } = useTranslation()
  const store = useAppStore()
  const showSheet = useShowSheet()

  function createVersion(meetings: readonly ResolvedMeeting[], scoutCount: number): ShareVersion {
    const sources = meetings.flatMap(({ id, notes }) =>
      listSupplySources(notes, selectMeetingBlocks(store.getState(), id)),
    )
    const headingLines = [
      t('preparation.share.heading', { count: scoutCount }),
      ...meetings.map(({ date, title }) => joinDetails(formatStandaloneDate(date), title)),
    ]
    const supplyLines = mergeSupplies(sources).map((supply) => formatSupply(supply, scoutCount))
    return {
      description: t('preparation.share.description', { count: meetings.length }),
      label: t('preparation.share.version', { count: meetings.length }),
      text: joinParagraphs(headingLines.join('\n'), formatBulletList(supplyLines)),
    }
  }

  return (meeting) => {
    const meetings = [meeting, ...selectFollowingMeetings(store.getState(), meeting)]
    const scoutCount = selectMeetingScoutCount(store.getState(), meeting)
    const counts = new Set(MEETING_COUNTS.map((count) => Math.min(count, meetings.length)))
    const versions = [...counts].map((count) => createVersion(meetings.slice(0, count), scoutCount))
    showSheet((close) => (
      <ModalSharePreview onClose={close} title={t('preparation.share.title')} versions={versions} />
    ))
  }
}
