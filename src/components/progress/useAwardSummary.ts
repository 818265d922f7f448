import { useTranslation } from 'react-i18next'

import { isBadge } from '../../domain/progress/advancements'
import {
  listDueAwards,
  listPendingAwards,
  listUnearnedAwards,
} from '../../domain/progress/completions'
import type { ScoutAdventure, ScoutProgress } from '../../domain/progress/scoutProgress'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

/** Describes the den's awards that are not handed out. Returns undefined if there are none. */
export function useAwardSummary(
  scouts: readonly ScoutProgress[],
): { detail: string; title: string } | undefined {
  const { t } = useTranslation()
  const dueAwards = listDueAwards(scouts)
  const pendingAwards = listPendingAwards(scouts)
  const unearnedCount = listUnearnedAwards(scouts).length
  const meetingIds = [...new Set(pendingAwards.map(({ award }) => award.meetingId))]
  const meetingTitle = useAppSelector((state) => selectMeeting(state, meetingIds[0])?.title)
  const awards = [...dueAwards, ...pendingAwards]

  function formatDetail(): string {
    if (unearnedCount > 0) {
      return t('progress.awards.unearned', { count: unearnedCount })
    }
    return dueAwards.length > 0
      ? t('progress.awards.unlisted', { count: dueAwards.length })
      : t('progress.awards.listedAt', { count: meetingIds.length, title: meetingTitle })
  }

  if (awards.length === 0) {
    return unearnedCount > 0
      ? { detail: formatDetail(), title: t('progress.awards.title') }
      : undefined
  }
  return {
    detail: formatDetail(),
    title: t(`progress.awards.toHandOut.${getAwardKind(awards)}`, { count: awards.length }),
  }
}

/** An adventure is a belt loop up to Bear, and a pin from Webelos on. */
function getAwardKind(awards: readonly ScoutAdventure[]): 'loop' | 'mixed' | 'pin' {
  if (awards.some(({ adventure }) => isBadge(adventure))) {
    return 'mixed'
  }
  const rank = awards[0]?.adventure.rank
  return rank === 'webelos' || rank === 'arrow_of_light' ? 'pin' : 'loop'
}
