import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import ButtonIcon from '../kit/ButtonIcon'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'

type Props = {
  detail?: string
  icon: LucideIcon
  onPress: () => void
  onRemove: () => void
  title: string
  tone: Tone
}

export default function RowBlockDetail(props: Props): React.ReactElement {
  const { detail, icon, onPress, onRemove, title, tone } = props
  const { t } = useTranslation()
  return (
    <Row gap={0}>
      <TouchArea onPress={() => onPress()} style={styles.content}>
        <TileIcon icon={icon} size={34} tone={tone} />
        <TextPair detail={detail} title={title} />
      </TouchArea>
      <ButtonIcon
        color="textMuted"
        icon={X}
        label={t('preparation.remove', { title })}
        onPress={onRemove}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: MIN_TOUCH_TARGET,
  },
})
