import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../../domain/text'
import type { PlanBlock } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { formatDuration } from '../kit/formatDuration'
import { rowStyles } from '../kit/RowItem'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'
import TextScript from './TextScript'

type Props = { block: PlanBlock; startsExpanded: boolean }

export default function RowPlanBlock(props: Props): React.ReactElement {
  const { minutes, notes, title, type } = props.block
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const [isExpanded, setIsExpanded] = useState(props.startsExpanded)
  const hasNotes = notes !== ''
  const Chevron = isExpanded ? ChevronUp : ChevronDown
  const detail = joinDetails(t(`meetings.blockTypes.${type}`), formatDuration(minutes))
  return (
    <View>
      <TouchArea
        aria-expanded={hasNotes ? isExpanded : undefined}
        disabled={!hasNotes}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}>
        <TileIcon {...BLOCK_TYPE_STYLES[type]} />
        <TextPair detail={detail} title={title} />
        {hasNotes && <Chevron color={colors.textMuted} size={20} />}
      </TouchArea>
      {hasNotes && isExpanded && (
        <View style={styles.notes}>
          <TextScript text={notes} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ notes: { paddingBottom: 14, paddingHorizontal: 14 } })
