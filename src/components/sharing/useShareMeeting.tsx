import { useNavigation } from '@react-navigation/native'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Mic from 'lucide-react-native/icons/mic'
import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'

import { listPresenters } from '../../domain/meetings/blocks'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectFinishedRun } from '../../redux/live/liveSelectors'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatFamilyAgenda, formatLeaderAgenda, formatPresenterSheet } from './agendaText'
import type { LeaderSource } from './messageParts'
import ModalSharePreview, { type ShareVersion } from './ModalSharePreview'
import { formatFamilySummary, formatLeaderSummary } from './summaryText'

type MeetingSharing = Record<
  'previewAgenda' | 'previewSummary' | 'showShareMenu',
  (meeting: ResolvedMeeting) => void
>

export function useShareMeeting(): MeetingSharing {
  const { t } = useTranslation()
  const store = useAppStore()
  const navigation = useNavigation()
  const clock = useClockFormat()
  const showActions = useShowActions()
  const showSheet = useShowSheet()

  function readSource(meeting: ResolvedMeeting): LeaderSource {
    const state = store.getState()
    const awards = selectMeetingAwards(state, meeting.id)
    const blocks = selectMeetingBlocks(state, meeting.id)
    return { awards, blocks, clock, meeting, scouts: selectRoster(state, meeting.date) }
  }

  function createVersion(audience: 'families' | 'leaders', text: string): ShareVersion {
    const description = t(`sharing.${audience}.description`)
    return { description, label: t(`sharing.${audience}.label`), text }
  }

  function showPreview(title: string, versions: ShareVersion[]): void {
    showSheet((close) => <ModalSharePreview onClose={close} title={title} versions={versions} />)
  }

  function previewAgenda(meeting: ResolvedMeeting): void {
    const source = readSource(meeting)
    showPreview(t('sharing.agenda.title'), [
      createVersion('families', formatFamilyAgenda(source)),
      createVersion('leaders', formatLeaderAgenda(source)),
    ])
  }

  function previewSummary(meeting: ResolvedMeeting): void {
    const source = readSource(meeting)
    const state = store.getState()
    const run = selectRecord(state, 'meetingRun', meeting.id)
    const finishedRun = selectFinishedRun(state, meeting.id)
    showPreview(t('sharing.summary.title'), [
      createVersion('families', formatFamilySummary(source, run)),
      createVersion('leaders', formatLeaderSummary(source, finishedRun, selectTimeZone(state))),
    ])
  }

  function previewPresenterSheets(meeting: ResolvedMeeting): void {
    const source = readSource(meeting)
    const versions = listPresenters(source.blocks).map((presenter) => ({
      description: t('sharing.presenter.description'),
      label: presenter,
      text: formatPresenterSheet(source, presenter),
    }))
    showPreview(t('sharing.presenter.title'), versions)
  }

  function showShareMenu(meeting: ResolvedMeeting): void {
    const hasPresenters = listPresenters(readSource(meeting).blocks).length > 0
    showActions(t('sharing.share'), [
      {
        detail: t('sharing.agenda.detail'),
        icon: ClipboardList,
        label: t('sharing.agenda.title'),
        onPress: () => previewAgenda(meeting),
      },
      {
        detail: t(hasPresenters ? 'sharing.presenter.detail' : 'sharing.presenter.none'),
        icon: Mic,
        isDisabled: !hasPresenters,
        label: t('sharing.presenter.title'),
        onPress: () => previewPresenterSheets(meeting),
      },
      {
        detail: t('sharing.summary.detail'),
        icon: ChartNoAxesGantt,
        label: t('sharing.summary.title'),
        onPress: () => previewSummary(meeting),
      },
      {
        detail: t('printing.agenda.detail'),
        icon: Printer,
        label: t('printing.agenda.action'),
        onPress: () => navigation.navigate('AgendaPreview', { meetingId: meeting.id }),
      },
    ])
  }

  return { previewAgenda, previewSummary, showShareMenu }
}
