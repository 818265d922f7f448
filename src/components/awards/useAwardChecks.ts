import { createContext, useContext } from 'react'

import { selectGivenCount } from '../../redux/awards/awardSelectors'
import { setAwardsGiven } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { practiceAwardsChecked } from '../../redux/live/liveSlice'

type AwardChecks = { areAllGiven: boolean; givenCount: number; toggleAll: () => void }

/** True in the live view of a practice, whose checkmarks are not saved to the awards. */
export const IsPracticeContext = createContext(false)

/** Treats several awards as one checkbox. */
export function useAwardChecks(awardIds: readonly string[]): AwardChecks {
  const dispatch = useAppDispatch()
  const isPractice = useContext(IsPracticeContext)
  const givenCount = useAppSelector((state) => selectGivenCount(state, awardIds, { isPractice }))
  const areAllGiven = givenCount === awardIds.length

  function toggleAll(): void {
    if (isPractice) {
      dispatch(practiceAwardsChecked({ awardIds, given: !areAllGiven }))
    } else {
      dispatch(setAwardsGiven(awardIds, !areAllGiven))
    }
  }

  return { areAllGiven, givenCount, toggleAll }
}
