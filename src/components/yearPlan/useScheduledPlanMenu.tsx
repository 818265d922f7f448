import { useNavigation } from '@react-navigation/native'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Shuffle from 'lucide-react-native/icons/shuffle'
import { useTranslation } from 'react-i18next'

import type { Adventure } from '../../domain/adventures/adventures'
import { formatDate } from '../../domain/time/formatting'
import { listMovablePlans, swapPlans } from '../../domain/yearPlan/planOrder'
import { findPlanWarning } from '../../domain/yearPlan/planWarnings'
import type { ScheduledPlan } from '../../domain/yearPlan/scheduleYear'
import { listElectiveChoices } from '../../domain/yearPlan/yearSettings'
import type { YearDraft } from '../../redux/yearPlan/yearPlanThunks'
import ModalMeetingPicker from '../library/ModalMeetingPicker'
import ModalAdventureSearch from '../preparation/ModalAdventureSearch'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import type { ChangeSettings } from './useYearDraft'

export function useScheduledPlanMenu(
  draft: YearDraft,
  onChange: ChangeSettings,
): (plan: ScheduledPlan) => void {
  const { context, schedule, settings } = draft
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const otherElectives = listElectiveChoices(context, settings.finishedAdventureIds).filter(
    ({ id }) => !settings.electiveIds.includes(id),
  )

  async function swapDates(plan: ScheduledPlan): Promise<void> {
    const choices = listMovablePlans(schedule)
      .filter((other) => other !== plan)
      .map((other) => ({
        ...other.slot,
        id: other.part.plan.id,
        plan: other,
        title: other.part.plan.title,
      }))
    const choice = await showSheet<(typeof choices)[number]>((close) => (
      <ModalMeetingPicker meetings={choices} onClose={close} title={t('yearPlan.menu.swapWith')} />
    ))
    if (choice) {
      onChange({ planOrder: swapPlans(schedule, plan, choice.plan) })
    }
  }

  async function swapElective({ id: oldId }: Adventure): Promise<void> {
    const elective = await showSheet<Adventure>((close) => (
      <ModalAdventureSearch
        adventures={otherElectives}
        onClose={close}
        title={t('yearPlan.menu.swapWith')}
      />
    ))
    if (elective) {
      onChange({ electiveIds: settings.electiveIds.map((id) => (id === oldId ? elective.id : id)) })
    }
  }

  return (plan) => {
    const { isMeetingNight, part, slot } = plan
    const warning = findPlanWarning(plan, draft)
    showActions(part.plan.title, [
      {
        detail: part.plan.summary,
        icon: BookOpen,
        label: t('yearPlan.menu.read'),
        onPress: () => navigation.navigate('LibraryItemDetail', { itemId: part.plan.id }),
        tone: 'purple',
      },
      isMeetingNight &&
        listMovablePlans(schedule).length > 1 && {
          icon: ArrowDownUp,
          label: t('yearPlan.menu.swapDates'),
          onPress: () => swapDates(plan),
        },
      !part.adventure.isRequired &&
        otherElectives.length > 0 && {
          icon: Shuffle,
          label: t('yearPlan.menu.swapElective'),
          onPress: () => swapElective(part.adventure),
          tone: 'teal',
        },
      (isMeetingNight || part.plan.setting === 'weekend') && {
        detail: warning && t(`yearPlan.warnings.${warning.kind}.detail`, { title: warning.title }),
        icon: CalendarOff,
        label: t('yearPlan.menu.skip', { date: formatDate(slot.date, 'monthDay') }),
        onPress: () =>
          onChange({ dateOverrides: { ...settings.dateOverrides, [slot.date]: false } }),
        tone: 'warning',
      },
    ])
  }
}
