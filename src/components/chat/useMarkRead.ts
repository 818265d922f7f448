import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import type { Channel } from '../../generated/api'
import { channelRead } from '../../redux/chat/chatSlice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'

/** Marks the channel read up to `sequence`, while the screen is focused and in the foreground. */
export function useMarkRead({ id: channelId, readSequence }: Channel, sequence: number): void {
  const dispatch = useAppDispatch()
  const isFocused = useIsFocused()
  const isForeground = useAppSelector((state) => state.status.isForeground)
  useEffect(() => {
    if (isFocused && isForeground && sequence > readSequence) {
      dispatch(channelRead({ channelId, sequence }))
    }
  }, [channelId, dispatch, isFocused, isForeground, readSequence, sequence])
}
