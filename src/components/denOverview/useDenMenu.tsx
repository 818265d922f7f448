import { StackActions, useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import History from 'lucide-react-native/icons/history'
import Merge from 'lucide-react-native/icons/merge'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import { type DatedDen, listActiveDens } from '../../domain/dens/denDirectory'
import { listEarlierRanks } from '../../domain/dens/denYears'
import { formatProgramYear, getProgramYearStart } from '../../domain/dens/programYear'
import type { DenYear } from '../../domain/progress/denYear'
import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { endDen, mergeDens } from '../../redux/dens/denThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import { formatDen, getRankTone } from '../dens/denDisplay'
import ModalDenEdit from '../dens/ModalDenEdit'
import ModalDenEnd from '../dens/ModalDenEnd'
import { useToday } from '../hooks/useToday'
import { useAddElective } from '../progress/useAddElective'
import { useConfirm } from '../sheets/useConfirm'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'

/** Returns a function that opens the den page's More menu. */
export function useDenMenu(denYear: DenYear): () => void {
  const { den, lastDate: yearEnd, rank, year } = denYear
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const addElective = useAddElective(denYear)
  const confirm = useConfirm()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const yearStart = getProgramYearStart(year, directory.yearStartMonth)
  const denName = formatDen(den)
  const mergeTargets = listActiveDens(directory, today).filter(({ id }) => id !== den.id)
  const earlierRanks = listEarlierRanks(den, year)

  function editDen(): void {
    showSheet((close) => <ModalDenEdit date={yearStart} den={den} onClose={close} />)
  }

  function saveLastDate(lastDate: LocalDate | null): void {
    const error = dispatch(endDen(den, lastDate))
    if (error) {
      dispatch(toastShown(t(`dens.errors.${error}`)))
    }
  }

  async function requestEnd(): Promise<void> {
    const lastDate = await showSheet<LocalDate>((close) => (
      <ModalDenEnd denName={denName} onClose={close} today={today} />
    ))
    if (lastDate) {
      saveLastDate(lastDate)
    }
  }

  async function confirmMerge(target: DatedDen): Promise<void> {
    const names = { source: denName, target: formatDen(target) }
    const hasSameRank = target.kindergartenYear === den.kindergartenYear
    const isConfirmed = await confirm({
      confirmLabel: t('dens.merge.confirm'),
      icon: Merge,
      isDestructive: true,
      message: t(hasSameRank ? 'dens.merge.message' : 'dens.merge.otherRankMessage', names),
      title: t('dens.merge.title', names),
    })
    if (isConfirmed) {
      dispatch(mergeDens(den.id, target.id))
    }
  }

  function showMergeTargets(): void {
    const actions = mergeTargets.map((target) => ({
      icon: PawPrint,
      label: formatDen(target),
      onPress: () => confirmMerge(target),
      tone: getRankTone(target.rank),
    }))
    showActions(t('dens.merge.chooseTitle', { den: denName }), actions)
  }

  function showEarlierYears(): void {
    const actions = earlierRanks.map((entry) => ({
      detail: formatProgramYear(entry.year),
      icon: PawPrint,
      label: t(`dens.ranks.${entry.rank}`),
      onPress: () =>
        navigation.dispatch(StackActions.push('DenDetail', { denId: den.id, year: entry.year })),
      tone: getRankTone(entry.rank),
    }))
    showActions(t('progress.den.earlierYears'), actions)
  }

  return () =>
    showActions(denName, [
      rank !== undefined &&
        yearEnd >= today && {
          icon: CalendarPlus,
          label: t('progress.meetings.planYear'),
          onPress: () => navigation.navigate('YearPlanner', { denId: den.id, year }),
        },
      {
        icon: UserPlus,
        label: t('progress.den.addScouts'),
        onPress: () => navigation.navigate('Scouts', { denId: den.id }),
      },
      rank !== undefined && {
        icon: Plus,
        label: t('progress.electives.add'),
        onPress: addElective,
      },
      earlierRanks.length > 0 && {
        icon: History,
        label: t('progress.den.earlierYears'),
        onPress: showEarlierYears,
      },
      {
        detail: t('dens.edit.detail'),
        icon: Pencil,
        label: t('dens.edit.title'),
        onPress: editDen,
      },
      mergeTargets.length > 0 && {
        icon: Merge,
        label: t('dens.merge.open'),
        onPress: showMergeTargets,
      },
      den.crossedOverOn === null
        ? {
            detail: t('dens.end.detail'),
            icon: GraduationCap,
            label: t('dens.end.open'),
            onPress: requestEnd,
          }
        : {
            detail: t('dens.end.ended', { date: formatDate(den.crossedOverOn, 'monthDayYear') }),
            icon: RotateCcw,
            label: t('dens.end.resume'),
            onPress: () => saveLastDate(null),
          },
    ])
}
