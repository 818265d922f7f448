import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type { LeaderlessGroup } from '../../generated/api'
import { takeOverGroup } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'

type Props = { group: LeaderlessGroup; packId: string }

export default function CardLeaderlessGroup(props: Props): React.ReactElement {
  const { group, packId } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isOffline = useAppSelector(selectIsOffline)
  const { errorMessage, isPending, runRequest } = useRequest()
  return (
    <>
      <CardPrompt
        icon={Users}
        message={t('chat.takeover.message')}
        title={t('chat.takeover.title', { name: group.name })}>
        <ButtonAction
          flexGrow
          isCompact
          isDisabled={isOffline}
          isLoading={isPending}
          label={t('chat.takeover.confirm')}
          onPress={() => runRequest(() => dispatch(takeOverGroup({ channelId: group.id, packId })))}
          variant="tonal"
        />
      </CardPrompt>
      <BannerError message={errorMessage} />
    </>
  )
}
