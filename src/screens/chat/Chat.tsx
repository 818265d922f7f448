import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useTranslation } from 'react-i18next'

import CardAdmissions from '../../components/chat/CardAdmissions'
import CardLatestAnnouncement from '../../components/chat/CardLatestAnnouncement'
import CardLeaderlessGroup from '../../components/chat/CardLeaderlessGroup'
import ListConversations from '../../components/chat/ListConversations'
import ModalBlockedUsers from '../../components/chat/ModalBlockedUsers'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import AppText from '../../components/kit/AppText'
import ButtonFloating from '../../components/kit/ButtonFloating'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import {
  selectBlockedUsers,
  selectChatOverview,
  selectListedConversations,
} from '../../redux/chat/chatSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectActivePackId, selectIsParent } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

export default function Chat(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const packId = useAppSelector(selectActivePackId)
  const isParent = useAppSelector(selectIsParent)
  const isOffline = useAppSelector(selectIsOffline)
  const hasBlockedUsers = useAppSelector(selectBlockedUsers).length > 0
  const conversations = useShallowSelector(selectListedConversations)
  const { leaderlessGroups } = useAppSelector(selectChatOverview)

  function openBlockedUsers(): void {
    showSheet((close) => <ModalBlockedUsers onClose={close} />)
  }

  if (packId === null) {
    return <ScreenMissing {...t('chat.noPack', { returnObjects: true })} />
  }
  const announcements = conversations.find(({ channel }) => channel.kind === 'announcements')
  const header = announcements ? (
    <Column>
      <CardLatestAnnouncement conversation={announcements} />
      <CardAdmissions />
      {leaderlessGroups.map((group) => (
        <CardLeaderlessGroup group={group} key={group.id} packId={packId} />
      ))}
      {conversations.length === 1 && (
        <AppText align="center" color="textMuted">
          {t(isParent ? 'chat.list.parentHint' : 'chat.list.leaderHint')}
        </AppText>
      )}
    </Column>
  ) : (
    <StateNotDownloaded />
  )
  return (
    <ScreenLayout
      actions={
        hasBlockedUsers && (
          <ButtonIcon icon={Ban} label={t('chat.block.listTitle')} onPress={openBlockedUsers} />
        )
      }
      offlineMessage={t(announcements ? 'chat.offline' : 'chat.list.notSaved')}
      title={t('common.tabs.chat')}>
      <ListConversations conversations={conversations} header={header} />
      <ButtonFloating
        icon={SquarePen}
        isDisabled={isOffline}
        label={t(isParent ? 'chat.messageLeader' : 'chat.newMessage')}
        onPress={() => navigation.navigate('ContactPicker', { packId })}
      />
    </ScreenLayout>
  )
}
