import { useToday } from '../hooks/useToday'
import SectionNextMeeting from './SectionNextMeeting'
import SectionOwnDen from './SectionOwnDen'
import type { HomeMeetings } from './useHomeMeetings'

/** A running meeting comes first, then the user's dens, unless only the pack meets today. */
export default function SectionsMeetings(props: HomeMeetings): React.ReactElement {
  const { ownDens, packMeeting, runningMeeting, unplannedEntry } = props
  const today = useToday()
  const meeting = runningMeeting ?? packMeeting
  const denMeetsToday = ownDens.some((den) => den.meeting?.date === today)
  const isPackFirst = runningMeeting !== undefined || (meeting?.date === today && !denMeetsToday)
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
          <SectionOwnDen key={den.denId} {...den} />
        ))}
      {!isPackFirst && packSection}
    </>
  )
}
