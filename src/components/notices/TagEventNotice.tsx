import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RECENT_CHANGE_DAYS } from '../../domain/family/familyAgenda'
import { DAY_MS } from '../../domain/time/localTime'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectShownNotice } from '../../redux/notices/noticeSelectors'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import ObserverSeen from './ObserverSeen'

const TAG_DURATION_MS = RECENT_CHANGE_DAYS * DAY_MS

type Props = { eventId: string }

/** Flags a recent or unseen change, and reports it as seen. The row itself shows a cancellation. */
export default function TagEventNotice(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const notice = useAppSelector((state) => selectShownNotice(state, props.eventId))
  const packId = useAppSelector(selectActivePackId)
  const store = useAppStore()
  const [initialSeenIds] = useState(() => store.getState().notices.seenIds)
  const [mountedAtMs] = useState(Date.now)
  if (!notice || !packId) {
    return null
  }
  const isRecent = mountedAtMs - Date.parse(notice.createdAt) < TAG_DURATION_MS
  const isFlagged = isRecent || !initialSeenIds.includes(notice.id)
  return (
    <>
      {isFlagged && notice.kind !== 'canceled' && (
        <Row>
          <Tag label={t(`notices.kinds.${notice.kind}`)} tone="warning" />
        </Row>
      )}
      <ObserverSeen id={notice.id} packId={packId} />
    </>
  )
}
