import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Pin from 'lucide-react-native/icons/pin'
import { useTranslation } from 'react-i18next'

import type { Message } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { rowStyles } from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'

type Props = { message: Message }

/** The announcement's first line is the title, and its second the detail. */
export default function RowPin(props: Props): React.ReactElement {
  const { body, id: messageId } = props.message
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const lineCount = useHasLargeText() ? 4 : 2
  const [title, detail] = body.split('\n').filter((line) => line.trim() !== '')
  return (
    <TouchArea
      accessibilityHint={t('announcements.pin.title')}
      onPress={() => navigation.navigate('PinnedAnnouncement', { messageId })}
      style={rowStyles.row}>
      <TileIcon icon={Pin} tone="warning" />
      <Column flexGrow gap={1}>
        <AppText numberOfLines={lineCount} variant="itemTitle">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText color="textMuted" numberOfLines={lineCount} variant="detail">
            {detail}
          </AppText>
        )}
      </Column>
      <ChevronRight color={colors.textMuted} size={20} />
    </TouchArea>
  )
}
