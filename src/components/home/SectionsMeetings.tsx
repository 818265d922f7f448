import { useToday } from '../hooks/useToday'
import SectionNextMeeting from './SectionNextMeeting'
import SectionOwnDen from './SectionOwnDen'
import type { HomeMeetings, OwnDen } from './useHomeMeetings'

/** A running meeting comes first, then the user's dens, unless only the pack meets today. */
export default function SectionsMeetings(props: HomeMeetings): React.ReactElement {
  const { ownDens, packMeeting, runningMeeting, unplannedEntry } = props
  const today = useToday()
  const meeting = runningMeeting ?? packMeeting
  const denMeetsToday = ownDens.some((den) => den.meeting?.date === today)
  const packDate = meeting?.date ?? unplannedEntry?.startDate
  const isPackFirst = runningMeeting !== undefined || (packDate === today && !denMeetsToday)
  const packSection = (meeting || unplannedEntry || ownDens.length === 0) && (
    <SectionNextMeeting
      isRunning={runningMeeting !== undefined}
      meeting={meeting}
      unplannedEntry={unplannedEntry}
    />
  )
  return (
    <>
      {isPackFirst && packSection}
      {ownDens
        .filter((den) => !runningMeeting || den.meeting !== runningMeeting)
        .map((den) => (
          <SectionOwnDen key={den.denId} {...den} partnerDenId={findPartnerDenId(ownDens, den)} />
        ))}
      {!isPackFirst && packSection}
    </>
  )
}

/** Returns the den that precedes `den` in `ownDens` and has the same next meeting. */
function findPartnerDenId(ownDens: readonly OwnDen[], den: OwnDen): string | undefined {
  const firstDen = ownDens.find(({ meeting }) => meeting && meeting === den.meeting)
  return firstDen === den ? undefined : firstDen?.denId
}
