import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectHasUnsentChanges } from '../../redux/planning/planningSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import Row from '../kit/Row'
import Tag from '../kit/Tag'

// While online, a change is usually sent before this, and the tag would only flicker.
const ONLINE_DELAY_MS = 5000

type Props = { recordIds: readonly string[] }

/** Shows "Not sent yet" while any of the records has a change waiting for the server. */
export default function TagUnsent(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const isUnsent = useAppSelector((state) => selectHasUnsentChanges(state, props.recordIds))
  const isOffline = useAppSelector(selectIsOffline)
  const [isOverdue, setIsOverdue] = useState(false)

  useEffect(() => {
    if (isUnsent) {
      const timer = setTimeout(() => setIsOverdue(true), ONLINE_DELAY_MS)
      return () => {
        clearTimeout(timer)
        setIsOverdue(false)
      }
    }
  }, [isUnsent])

  if (!isUnsent || !(isOffline || isOverdue)) {
    return null
  }
  return (
    <Row>
      <Tag icon={CloudUpload} label={t('sync.notSentYet')} />
    </Row>
  )
}
