import { buildWolfYear, getProgramYearDate } from '../../dev/seeding/progress'
import type { Rank } from '../../src/domain/dens/ranks'
import type { WrapUp } from '../../src/domain/progress/attendance'
import { resolveRequirements } from '../../src/domain/progress/requirements'
import { getInitialWrapUp, previewWrapUp } from '../../src/domain/progress/wrapUp'
import type { Change } from '../../src/domain/records/changes'
import { addEarnedAwards } from '../../src/redux/awards/earnedAwardThunks'
import { selectBlocksThatRan } from '../../src/redux/live/liveSelectors'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { selectRecords } from '../../src/redux/planning/planningSelectors'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import {
  selectDenYear,
  selectProgressSource,
  selectScoutProgress,
} from '../../src/redux/progress/progressSelectors'
import { creditRequirements, saveWrapUp } from '../../src/redux/progress/progressThunks'
import type { AppStore } from '../../src/redux/store'
import { openTestStore } from './testStore'

/** Saves a wrap-up as its screen does. With `target`, it adds the earned awards to that meeting. */
export function wrapUpMeeting(
  store: AppStore,
  meetingId: string,
  edits: Partial<WrapUp> = {},
  target?: { isGiven?: boolean; meetingId: string },
) {
  const state = store.getState()
  const source = selectProgressSource(state)
  const meeting = selectMeeting(state, meetingId)!
  const values = {
    ...getInitialWrapUp(source, meeting, selectBlocksThatRan(state, meetingId)),
    ...edits,
  }
  const draft = { shownRecord: meeting.record, values }
  const preview = previewWrapUp(source, meeting, draft)
  store.dispatch(saveWrapUp(draft))
  if (target) {
    const awardTarget = {
      isGiven: target.isGiven ?? false,
      meeting: selectMeeting(state, target.meetingId)!,
    }
    store.dispatch(addEarnedAwards(preview.dueAwards, awardTarget))
  }
  return preview
}

/** Opens a store with no account that holds buildWolfYear. */
export async function openWolfStore() {
  const store = await openTestStore()
  const wolves = buildWolfYear()
  store.dispatch(saveChanges(wolves.changes))
  return {
    ...wolves,
    creditLeo: (...requirementIds: string[]) =>
      store.dispatch(
        creditRequirements(
          [wolves.leo.id],
          resolveRequirements(requirementIds),
          getProgramYearDate(0),
        ),
      ),
    getDenYear: (year = wolves.year) => selectDenYear(store.getState(), wolves.den.id, year)!,
    getProgress: (scout = wolves.leo, rank: Rank = 'wolf') =>
      selectScoutProgress(store.getState(), scout.id, rank)!,
    listAwards: () => selectRecords(store.getState(), 'awardItem'),
    saveChanges: (...changes: Change[]) => store.dispatch(saveChanges(changes)),
    store,
  }
}
