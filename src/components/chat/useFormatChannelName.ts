import { useTranslation } from 'react-i18next'

import type { Channel } from '../../generated/api'
import { formatUserName } from '../members/memberDisplay'
import { formatDenChannelName } from './chatDisplay'
import { useFindChannelDen } from './useFindChannelDen'

export function useFormatChannelName(): (channel: Channel) => string {
  const { t } = useTranslation()
  const findChannelDen = useFindChannelDen()
  return (channel) => {
    const den = findChannelDen(channel)
    switch (channel.kind) {
      case 'announcements':
        return t('chat.announcements')
      case 'den':
        return den ? formatDenChannelName(den) : t('chat.den.title')
      case 'direct':
        return formatUserName(channel.peer)
      case 'group':
        return channel.name
    }
  }
}
