import { addListener, removeListener } from '@reduxjs/toolkit'
import { useEffect, useEffectEvent } from 'react'

import { useAppDispatch } from '../../redux/hooks'

/** Calls `onAction`, synchronously, after each action of `type` while the component is mounted. */
export function useActionListener({ type }: { type: string }, onAction: () => void): void {
  const dispatch = useAppDispatch()
  const handleAction = useEffectEvent(onAction)

  useEffect(() => {
    const listener = { effect: (): void => handleAction(), type }
    dispatch(addListener(listener))
    return () => {
      dispatch(removeListener(listener))
    }
  }, [dispatch, type])
}
