import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useClockFormat } from '../../components/hooks/useClockFormat'
import Segments from '../../components/kit/Segments'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import { useMeetingBlocks } from '../../components/meetings/useMeetingBlocks'
import { formatPackName } from '../../components/packs/formatPackName'
import {
  createFamilyAgendaDocument,
  createLeaderAgendaDocument,
} from '../../components/printing/agendaDocument'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'

const AUDIENCES = ['families', 'leaders'] as const

type Props = StaticScreenProps<{ meetingId: string }>

export default function AgendaPreview(props: Props): React.ReactElement {
  const { meetingId } = props.route.params
  const { t } = useTranslation()
  const clock = useClockFormat()
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  const blocks = useMeetingBlocks(meetingId)
  const awards = useShallowSelector((state) => selectMeetingAwards(state, meetingId))
  const scouts = useAppSelector((state) => selectMeetingRoster(state, meetingId))
  const packName = formatPackName(useAppSelector(selectPackProfile))
  const [audience, setAudience] = useState<(typeof AUDIENCES)[number]>('families')
  if (!meeting) {
    return <ScreenMeetingMissing />
  }
  const createAgenda =
    audience === 'leaders' ? createLeaderAgendaDocument : createFamilyAgendaDocument
  const options = AUDIENCES.map((value) => ({ label: t(`sharing.${value}.label`), value }))
  return (
    <ScreenPrintPreview
      document={createAgenda({ awards, blocks, clock, meeting, scouts }, packName)}
      hint={t(`sharing.${audience}.description`)}
      segments={<Segments onChange={setAudience} options={options} value={audience} />}
      title={t('printing.agenda.action')}
    />
  )
}
