import { useTranslation } from 'react-i18next'

import { hasOlderMessages } from '../../domain/chat/history'
import { selectHistory } from '../../redux/chat/chatSelectors'
import { loadOlderMessages } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'

type PagingProps = { ListFooterComponent?: React.ReactElement; onEndReached?: () => void }

/** Returns the props with which a newest-first list loads a channel's older pages. */
export function useOlderMessages(channelId: string): PagingProps {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, isPending, runRequest } = useRequest()
  const hasOlder = useAppSelector((state) => hasOlderMessages(selectHistory(state, channelId)))

  function loadOlderPage(): void {
    runRequest(() => dispatch(loadOlderMessages(channelId)))
  }

  if (!hasOlder) {
    return {}
  }
  return {
    ListFooterComponent: (
      <Column>
        <BannerError message={errorMessage} />
        <ButtonAction
          isLoading={isPending}
          label={t('chat.channel.loadOlder')}
          onPress={loadOlderPage}
          variant="plain"
        />
      </Column>
    ),
    onEndReached: errorMessage ? undefined : loadOlderPage,
  }
}
