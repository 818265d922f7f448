import { useNavigation } from '@react-navigation/native'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { selectUnreadMessageCount } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import Card from '../kit/Card'
import ButtonShortcut from './ButtonShortcut'

export default function CardPackShortcuts(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useAppSelector(selectUnreadMessageCount)
  const chatTitle = t('common.tabs.chat')
  return (
    <Card isRaised style={styles.card}>
      <ButtonShortcut
        accessibilityLabel={
          count > 0 ? t('chat.unreadLabel', { count, title: chatTitle }) : chatTitle
        }
        badgeCount={count}
        icon={MessageCircle}
        label={chatTitle}
        onPress={() => navigation.navigate('Chat')}
      />
      <ButtonShortcut
        icon={HandHelping}
        label={t('responses.signups.title')}
        onPress={() => navigation.navigate('LeaderSignups')}
      />
      <ButtonShortcut
        icon={ListChecks}
        label={t('checklists.title')}
        onPress={() => navigation.navigate('Checklists')}
      />
      <ButtonShortcut
        icon={PawPrint}
        label={t('scouts.title')}
        onPress={() => navigation.navigate('Scouts')}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: 0,
  },
})
