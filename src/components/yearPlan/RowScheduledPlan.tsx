import Flag from 'lucide-react-native/icons/flag'
import Tent from 'lucide-react-native/icons/tent'
import Trees from 'lucide-react-native/icons/trees'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { PlanWarning } from '../../domain/yearPlan/planWarnings'
import type { ScheduledPlan } from '../../domain/yearPlan/scheduleYear'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import { useStartDrag } from '../hooks/useStartDrag'
import Column from '../kit/Column'
import DragHandle from '../kit/DragHandle'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'
import { formatPart } from './yearPlanDisplay'

type Props = {
  onMove: (offset: number) => void
  onPress: () => void
  plan: ScheduledPlan
  warning: PlanWarning | undefined
}

export default function RowScheduledPlan(props: Props): React.ReactElement {
  const { onMove, onPress, warning } = props
  const { isMeetingNight, part, slot } = props.plan
  const { t } = useTranslation()
  const startDrag = useStartDrag()
  const isNarrowScreen = useIsNarrowScreen()
  const isTagBelow = useHasLargeText() || isNarrowScreen
  const tag = renderTag()
  const hasHandle = isMeetingNight && (!tag || isTagBelow)
  const moveActions = [
    { name: 'moveUp', label: t('common.moveUp') },
    { name: 'moveDown', label: t('common.moveDown') },
  ]

  function renderTag(): React.ReactElement | null {
    if (warning) {
      return <Tag label={t(`yearPlan.warnings.${warning.kind}.tag`)} tone="warning" />
    }
    if (part.plan.setting === 'weekend') {
      return <Tag icon={Tent} label={t('yearPlan.tags.weekend')} tone="success" />
    }
    if (!isMeetingNight) {
      return <Tag icon={Flag} label={t('yearPlan.tags.derby')} tone="orange" />
    }
    return part.plan.setting === 'outing' ? (
      <Tag icon={Trees} label={t('yearPlan.tags.outing')} tone="success" />
    ) : null
  }

  return (
    <Row gap={0}>
      <TouchArea
        accessibilityActions={isMeetingNight ? moveActions : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onLongPress={isMeetingNight ? startDrag : undefined}
        onPress={() => onPress()}
        style={[rowStyles.row, layoutStyles.grow, hasHandle && styles.besideHandle]}>
        <TileDate caption="shortMonth" date={slot.date} tone="teal" />
        <Column flexGrow gap={4}>
          <Row>
            <TextPair detail={formatPart(part)} title={part.plan.title} />
          </Row>
          {isTagBelow && tag && <Row>{tag}</Row>}
        </Column>
        {!isTagBelow && tag}
      </TouchArea>
      {hasHandle && <DragHandle onPressIn={startDrag} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  besideHandle: { paddingRight: 0 },
})
