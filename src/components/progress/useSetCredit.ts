import { useCallback } from 'react'

import { listDueAwards, listUnearnedAwards } from '../../domain/progress/completions'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import { hasCompleted, type ScoutAdventure } from '../../domain/progress/scoutProgress'
import { selectAwardMeetings } from '../../redux/awards/awardTargets'
import { addEarnedAwards } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectProgressOfScouts } from '../../redux/progress/progressSelectors'
import { creditRequirements, removeCredits } from '../../redux/progress/progressThunks'
import { useToday } from '../hooks/useToday'
import { useReviewUnearnedAwards } from './useReviewUnearnedAwards'

/** `requirements` must belong to one rank. */
export type SetCredit = (
  scoutIds: readonly string[],
  requirements: readonly AdventureRequirement[],
  isCredited: boolean,
) => void

/** Returns a function that checks or unchecks requirements, and leaves awards as they are. */
export function useSetCredit(): SetCredit {
  const dispatch = useAppDispatch()
  const today = useToday()
  return useCallback(
    (scoutIds, requirements, isCredited) =>
      dispatch(
        isCredited
          ? creditRequirements(scoutIds, requirements, today)
          : removeCredits(scoutIds, requirements),
      ),
    [dispatch, today],
  )
}

/**
 * Like useSetCredit, but adds each award that the check earns to the next suitable meeting, and asks
 * about each that unchecking leaves unearned.
 */
export function useSetCreditWithAwards(): SetCredit {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const today = useToday()
  const setCredit = useSetCredit()
  const reviewUnearnedAwards = useReviewUnearnedAwards()
  return (scoutIds, requirements, isCredited) => {
    const rank = requirements[0]?.adventure.rank
    if (!rank) {
      return
    }
    const previousScouts = selectProgressOfScouts(store.getState(), scoutIds, rank)
    const wasCompleted = ({ adventure, scout }: ScoutAdventure): boolean =>
      previousScouts.some(
        (entry) => entry.scout.id === scout.id && hasCompleted(entry, adventure.id),
      )

    setCredit(scoutIds, requirements, isCredited)

    const scouts = selectProgressOfScouts(store.getState(), scoutIds, rank)
    const earnedAwards = listDueAwards(scouts).filter((entry) => !wasCompleted(entry))
    const recipients = earnedAwards.map(({ scout }) => scout)
    const [meeting] = selectAwardMeetings(store.getState(), recipients, today)
    if (meeting) {
      dispatch(addEarnedAwards(earnedAwards, { isGiven: false, meeting }))
    }
    reviewUnearnedAwards(listUnearnedAwards(scouts).filter(wasCompleted))
  }
}
