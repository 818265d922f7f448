import { useDeferredValue, useMemo } from 'react'

import { deriveDenYear } from '../../domain/progress/denYear'
import { getRecord } from '../../domain/records/tables'
import type { ColorName } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import BarAdventures from '../progress/BarAdventures'

type Props = { color: ColorName; denId: string; year: number }

export default function BarDenProgress(props: Props): React.ReactElement {
  const { color, denId, year } = props
  // With selectDenYear, each pull or edit would derive the progress of all dens in one task.
  const source = useDeferredValue(useAppSelector(selectProgressSource))
  const meetings = useDeferredValue(useAppSelector(selectMeetings))
  const doneCount = useMemo(() => {
    const den = getRecord(source.tables, 'den', denId)
    return den ? deriveDenYear(source, meetings, den, year).doneCount : 0
  }, [denId, meetings, source, year])
  return <BarAdventures color={color} doneCount={doneCount} />
}
