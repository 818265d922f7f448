import type { MeetingRun, RunBlock } from '../../generated/api'
import { getPresenterKey } from '../meetings/blocks'
import { findCurrentIndex } from './liveRun'

const NAME_SEPARATOR = /[,&/+]|\s(?:and|y|e(?= H?[IÍií]))\s/

/** Returns the current or next block that lists `displayName` as a presenter. */
export function findOwnPart(run: MeetingRun, displayName: string): RunBlock | undefined {
  const names = listNameForms(displayName)
  return run.blocks
    .slice(findCurrentIndex(run))
    .find(
      ({ isSkipped, presenter }) =>
        !isSkipped &&
        presenter.split(NAME_SEPARATOR).some((name) => names.includes(getPresenterKey(name))),
    )
}

/** "Dana Wu" is also written "Dana", "Dana W" and "Dana W.". */
function listNameForms(displayName: string): string[] {
  const fullName = getPresenterKey(displayName)
  const [firstName = '', ...otherNames] = fullName.split(' ')
  const initial = otherNames.at(-1)?.charAt(0)
  const shortNames = initial
    ? [firstName, `${firstName} ${initial}`, `${firstName} ${initial}.`]
    : []
  return [fullName, ...shortNames].filter(Boolean)
}
