import { useRef, useState } from 'react'

import { applyBallot } from '../../domain/chat/polls'
import type { Poll } from '../../generated/api'
import { castBallot } from '../../redux/chat/noticeBoardThunks'
import { useAppDispatch } from '../../redux/hooks'
import { toggleSelection } from '../forms/toggleSelection'
import { useRequest } from '../hooks/useRequest'

type Ballot = {
  errorMessage: string | undefined
  /** Includes the ballot that is being sent. A failure reverts it. */
  poll: Poll
  toggleOption: (optionIndex: number) => void
}

/** Sends one ballot at a time, so that the last of several quick taps is the one stored. */
export function useBallot(storedPoll: Poll): Ballot {
  const dispatch = useAppDispatch()
  const { errorMessage, runRequest } = useRequest()
  const [pendingIndexes, setPendingIndexes] = useState<number[]>()
  const latestIndexesRef = useRef<number[]>([])
  const poll = pendingIndexes ? applyBallot(storedPoll, pendingIndexes) : storedPoll

  async function sendLatestBallot(): Promise<void> {
    const optionIndexes = latestIndexesRef.current
    await dispatch(castBallot(poll.messageId, optionIndexes))
    if (latestIndexesRef.current !== optionIndexes) {
      await sendLatestBallot()
    }
  }

  function toggleOption(optionIndex: number): void {
    latestIndexesRef.current = toggleSelection(poll.ownOptionIndexes, optionIndex)
    setPendingIndexes(latestIndexesRef.current)
    runRequest(() => sendLatestBallot().finally(() => setPendingIndexes(undefined)))
  }

  return { errorMessage, poll, toggleOption }
}
