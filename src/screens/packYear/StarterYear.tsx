import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useShowYear } from '../../components/calendar/useShowYear'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useToday } from '../../components/hooks/useToday'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonLink from '../../components/kit/ButtonLink'
import CardRows from '../../components/kit/CardRows'
import Section from '../../components/kit/Section'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import FieldsPackNight from '../../components/packYear/FieldsPackNight'
import RowStarterEvent from '../../components/packYear/RowStarterEvent'
import { moveToDate } from '../../domain/calendar/eventTimes'
import { formatProgramYear } from '../../domain/dens/programYear'
import type { EventProposal } from '../../domain/packYear/proposals'
import { DEFAULT_STARTER_SETTINGS, proposeStarterEvents } from '../../domain/packYear/starterYear'
import type { LocalDate } from '../../domain/time/localTime'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectProposalContext } from '../../redux/packYear/packYearSelectors'
import { addStarterEvents } from '../../redux/packYear/packYearThunks'

type Props = StaticScreenProps<{ year: number }>

/** What the leader changed of one proposal. */
type Adjustment = { date?: LocalDate; isChecked?: boolean }

export default function StarterYear(props: Props): React.ReactElement {
  const { year } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showYear = useShowYear()
  const today = useToday()
  const context = useAppSelector((state) => selectProposalContext(state, year, today))
  const [settings, setSettings] = useState(DEFAULT_STARTER_SETTINGS)
  const [adjustments, setAdjustments] = useState<Record<string, Adjustment>>({})
  const [pickerId, setPickerId] = useState<string>()
  const disableDiscardGuard = useDiscardGuard(
    settings !== DEFAULT_STARTER_SETTINGS || Object.keys(adjustments).length > 0,
  )
  const proposals = proposeStarterEvents(settings, context, (key) =>
    t(`packYear.starter.titles.${key}`),
  ).map(applyAdjustedDate)
  const checkedProposals = proposals.filter(isChecked)
  const title = t('packYear.starter.title', { year: formatProgramYear(year) })

  function applyAdjustedDate(proposal: EventProposal): EventProposal {
    const { draft, id } = proposal
    const times = moveToDate(draft.times, adjustments[id]?.date ?? draft.times.startDate)
    return { ...proposal, draft: { ...draft, times } }
  }

  function isChecked({ duplicateRisk, id }: EventProposal): boolean {
    return adjustments[id]?.isChecked ?? !duplicateRisk
  }

  function adjustProposal({ id }: EventProposal, adjustment: Adjustment): void {
    setAdjustments((current) => ({ ...current, [id]: { ...current[id], ...adjustment } }))
  }

  function saveEvents(): void {
    disableDiscardGuard()
    showYear(year)
    dispatch(addStarterEvents(checkedProposals))
  }

  if (proposals.length === 0 && settings === DEFAULT_STARTER_SETTINGS) {
    return (
      <ScreenLayout title={title}>
        <ScreenScroll>
          <StateMessage
            icon={CalendarCheck}
            message={t('packYear.starter.emptyMessage')}
            title={t('packYear.starter.emptyTitle')}>
            <ButtonAction
              label={t('packYear.starter.openYear', { year: formatProgramYear(year + 1) })}
              onPress={() =>
                navigation.dispatch(StackActions.replace('StarterYear', { year: year + 1 }))
              }
            />
          </StateMessage>
        </ScreenScroll>
      </ScreenLayout>
    )
  }
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          isDisabled={checkedProposals.length === 0}
          label={t('packYear.starter.submit', { count: checkedProposals.length })}
          onPress={saveEvents}
          variant="accent"
        />
      }
      title={title}>
      <ScreenScroll>
        <Section title={t('packYear.starter.packNights')}>
          <FieldsPackNight onChange={setSettings} value={settings} />
          <ButtonLink
            icon={CalendarOff}
            label={t('packYear.noMeetingDates.title')}
            onPress={() => navigation.navigate('NoMeetingDates')}
          />
        </Section>
        <Section title={t('packYear.starter.events')}>
          <AppText color="textMuted" variant="detail">
            {t('packYear.starter.hint')}
          </AppText>
          <CardRows>
            {proposals.map((proposal) => (
              <RowStarterEvent
                isChecked={isChecked(proposal)}
                isPickerOpen={proposal.id === pickerId}
                key={proposal.id}
                onChangeChecked={(value) => adjustProposal(proposal, { isChecked: value })}
                onChangeDate={(date) => adjustProposal(proposal, { date, isChecked: true })}
                onChangePickerOpen={(isOpen) => setPickerId(isOpen ? proposal.id : undefined)}
                proposal={proposal}
              />
            ))}
          </CardRows>
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
