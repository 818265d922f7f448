import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { selectBlockedUsers } from '../../redux/chat/chatSelectors'
import { setUserBlocked } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonLink from '../kit/ButtonLink'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'

type Props = { onClose: () => void }

export default function ModalBlockedUsers(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const users = useAppSelector(selectBlockedUsers)
  const isOffline = useAppSelector(selectIsOffline)
  const { errorMessage, isPending, runRequest } = useRequest()
  return (
    <ModalSheet onDismiss={props.onClose} title={t('chat.block.listTitle')}>
      {users.length === 0 && <AppText color="textMuted">{t('chat.block.empty')}</AppText>}
      <View style={sheetStyles.rows}>
        {users.map((user) => (
          <RowItem
            key={user.id}
            leading={<TileInitials name={formatUserName(user)} />}
            title={formatUserName(user)}
            trailing={
              <ButtonLink
                accessibilityLabel={t('chat.block.undoAction', { name: formatUserName(user) })}
                isDisabled={isOffline || isPending}
                label={t('chat.block.undo')}
                onPress={() => runRequest(() => dispatch(setUserBlocked(user.id, false)))}
              />
            }
          />
        ))}
      </View>
      <BannerError message={errorMessage} />
    </ModalSheet>
  )
}
