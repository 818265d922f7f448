import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { WrapUp } from '../../domain/progress/attendance'
import { getInitialWrapUp, previewWrapUp, type WrapUpPreview } from '../../domain/progress/wrapUp'
import { selectAwardMeetings } from '../../redux/awards/awardTargets'
import { addEarnedAwards, type AwardTarget } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectBlocksThatRan, selectLiveRole } from '../../redux/live/liveSelectors'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import { saveWrapUp } from '../../redux/progress/progressThunks'
import { useDiscardGuard } from '../forms/useDiscardGuard'
import { useToday } from '../hooks/useToday'
import { useFinishOwnRun } from '../live/useFinishOwnRun'
import { useReviewUnearnedAwards } from '../progress/useReviewUnearnedAwards'

export type WrapUpForm = {
  /** Null leaves the earned awards off every meeting's list. */
  awardTarget: AwardTarget | null
  preview: WrapUpPreview
  setAwardTarget: (target: AwardTarget | null) => void
  setValues: (values: Partial<WrapUp>) => void
  /** Stops a timer that was left running, saves the wrap-up and its awards, and closes the screen. */
  submitForm: () => Promise<void>
  values: WrapUp
}

/** The state of a meeting's wrap-up. Until its first edit, it follows what other leaders save. */
export function useWrapUp(meeting: ResolvedMeeting): WrapUpForm {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const today = useToday()
  const reviewUnearnedAwards = useReviewUnearnedAwards()
  const finishOwnRun = useFinishOwnRun()
  const isRunning = useAppSelector((state) => selectLiveRole(state, meeting.id) === 'runner')
  const source = useAppSelector(selectProgressSource)
  const blocksThatRan = useShallowSelector((state) => selectBlocksThatRan(state, meeting.id))
  const [edit, setEdit] = useState<{ shownMeeting: ResolvedMeeting; values: Partial<WrapUp> }>()
  const [chosenTarget, setChosenTarget] = useState<AwardTarget | null>()
  const disableGuard = useDiscardGuard(edit !== undefined || chosenTarget !== undefined)

  const shownMeeting = edit?.shownMeeting ?? meeting
  // Only edited values are held, so scouts who are added to the roster meanwhile are listed.
  const draft = useMemo(
    () => ({
      shownRecord: shownMeeting.record,
      values: { ...getInitialWrapUp(source, shownMeeting, blocksThatRan), ...edit?.values },
    }),
    [blocksThatRan, edit, shownMeeting, source],
  )
  const preview = useMemo(() => previewWrapUp(source, meeting, draft), [draft, meeting, source])
  const recipients = preview.dueAwards.map(({ scout }) => scout)
  const nextMeeting = useAppSelector((state) =>
    selectAwardMeetings(state, recipients, today).find(({ id }) => id !== meeting.id),
  )
  const defaultTarget = nextMeeting ? { isGiven: false, meeting: nextMeeting } : null
  const awardTarget = chosenTarget === undefined ? defaultTarget : chosenTarget

  async function submitForm(): Promise<void> {
    // The screen loses focus on the first press, so a double tap saves once.
    if (!navigation.isFocused()) {
      return
    }
    if (isRunning && !(await finishOwnRun())) {
      return
    }
    dispatch(saveWrapUp(draft))
    if (awardTarget) {
      dispatch(addEarnedAwards(preview.dueAwards, awardTarget))
    }
    disableGuard()
    navigation.goBack()
    await reviewUnearnedAwards(preview.unearnedAwards)
  }

  return {
    awardTarget,
    preview,
    setAwardTarget: setChosenTarget,
    setValues: (values) => setEdit({ shownMeeting, values: { ...edit?.values, ...values } }),
    submitForm,
    values: draft.values,
  }
}
