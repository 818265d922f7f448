import MessageSquare from 'lucide-react-native/icons/message-square'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import type { HouseholdReach } from '../../domain/notices/reach'
import { joinDetails } from '../../domain/text'
import { useFormatDens } from '../dens/useFormatDens'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import { formatHousehold } from '../households/householdDisplay'
import ButtonAction from '../kit/ButtonAction'
import { rowStyles } from '../kit/RowItem'
import RowWithAction from '../kit/RowWithAction'
import TextPair from '../kit/TextPair'
import TileInitials from '../kit/TileInitials'
import TouchArea from '../kit/TouchArea'
import type { NoticeContent } from './useNoticeContent'
import { useReachHousehold } from './useReachHousehold'

type Props = { content: NoticeContent; row: HouseholdReach }

export default function RowUnreached(props: Props): React.ReactElement {
  const { content, row } = props
  const { dens, profile } = row.household
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const isNarrowScreen = useIsNarrowScreen()
  const { hasPhoneNumber, markTold, showMenu, startText } = useReachHousehold(
    row,
    content.formatText,
  )
  const name = formatHousehold(row.household)
  const hasReplyText = row.replyStatus !== 'noReply' || (content.events.length > 0 && !profile)
  const detail = joinDetails(
    hasReplyText && t(`notices.replies.${row.replyStatus}`),
    profile ? t('households.notOnApp') : formatDens(listHouseholdDenIds(dens)),
    profile?.language === 'es' && t('languages.names.es'),
    !hasPhoneNumber && t('notices.noNumber'),
  )
  const action = hasPhoneNumber ? 'text' : 'told'
  const button = (
    <View style={styles.button}>
      <ButtonAction
        accessibilityLabel={t(`notices.contact.${action}`, { name })}
        icon={hasPhoneNumber ? MessageSquare : undefined}
        isCompact
        label={t(`notices.buttons.${action}`)}
        onPress={hasPhoneNumber ? startText : markTold}
        variant={hasPhoneNumber ? 'tonal' : 'neutral'}
      />
    </View>
  )
  return (
    <RowWithAction action={button}>
      <TouchArea onPress={showMenu} style={rowStyles.row}>
        {!isNarrowScreen && <TileInitials name={name} />}
        <TextPair detail={detail} title={name} />
      </TouchArea>
    </RowWithAction>
  )
}

const styles = StyleSheet.create({ button: { marginRight: 14, marginVertical: 8 } })
