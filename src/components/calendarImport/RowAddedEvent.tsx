import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { IncomingEvent } from '../../domain/calendarImport/types'
import { joinDetails } from '../../domain/text'
import type { EventType } from '../../generated/api'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { EVENT_TYPE_STYLES, EVENT_TYPES } from '../calendar/eventTypeStyles'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import { useHasLargeText } from '../hooks/useHasLargeText'
import IconCheckbox from '../kit/IconCheckbox'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import { useShowActions } from '../sheets/useShowActions'
import TileEventStart from './TileEventStart'

type Props = {
  event: IncomingEvent
  isChecked: boolean
  onChangeType: (type: EventType) => void
  onCheck: (isChecked: boolean) => void
  type: EventType
}

export default function RowAddedEvent(props: Props): React.ReactElement {
  const { event, isChecked, onChangeType, onCheck, type } = props
  const { title } = event
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const formatEventTimes = useFormatEventTimes()
  const hasLargeText = useHasLargeText()
  const showActions = useShowActions()
  const typeLabel = t(`calendar.eventTypes.${type}`)

  function showTypes(): void {
    showActions(
      t('calendarImport.review.chooseType'),
      EVENT_TYPES.map((choice) => ({
        ...EVENT_TYPE_STYLES[choice],
        label: t(`calendar.eventTypes.${choice}`),
        onPress: () => onChangeType(choice),
      })),
    )
  }

  return (
    <>
      <TouchArea
        aria-checked={isChecked}
        onPress={() => onCheck(!isChecked)}
        role="checkbox"
        style={[rowStyles.row, styles.summary]}>
        <TileEventStart times={event} type={type} />
        <TextPair detail={joinDetails(formatEventTimes(event), event.location)} title={title} />
        <IconCheckbox isChecked={isChecked} />
      </TouchArea>
      <Row flexWrap gap={8} style={hasLargeText ? styles.largeTextTags : styles.tags}>
        <TouchArea
          aria-label={t('calendarImport.review.changeType', { title, type: typeLabel })}
          onPress={showTypes}
          style={styles.typeButton}>
          <Tag {...EVENT_TYPE_STYLES[type]} label={typeLabel} />
          <ChevronDown color={colors.textMuted} size={16} />
        </TouchArea>
        {event.isPrivate && <Tag icon={Lock} label={t('calendarImport.review.private')} />}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  largeTextTags: { paddingBottom: 10, paddingHorizontal: 14, paddingTop: 4 },
  summary: { paddingBottom: 0 },
  tags: { paddingLeft: 72, paddingRight: 8 },
  typeButton: { alignItems: 'center', flexDirection: 'row', gap: 2, minHeight: MIN_TOUCH_TARGET },
})
