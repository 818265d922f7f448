import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SECOND_MS } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectQueuedRsvp } from '../../redux/responses/responseSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useClockValue } from '../hooks/useClockValue'
import Tag from '../kit/Tag'

// Without this delay the tag would flicker on each answer given online.
const ONLINE_DELAY_MS = 3 * SECOND_MS

/** `householdId` defaults to the user's own household. */
type Props = { eventId: string; householdId?: string }

export default function TagUnsentRsvp(props: Props): React.ReactElement | null {
  const { eventId, householdId } = props
  const { t } = useTranslation()
  const queued = useAppSelector((state) => selectQueuedRsvp(state, eventId, householdId))
  const isOffline = useAppSelector(selectIsOffline)
  const isOverdue = useClockValue(
    (nowMs) => queued && nowMs - queued.answeredAtMs > ONLINE_DELAY_MS,
    ONLINE_DELAY_MS,
  )
  return queued && (isOffline || isOverdue) ? (
    <View style={styles.container}>
      <Tag icon={CloudUpload} label={t('sync.notSentYet')} />
    </View>
  ) : null
}

const styles = StyleSheet.create({ container: { flexDirection: 'row', paddingVertical: 6 } })
