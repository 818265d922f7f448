import { StackActions, type StaticScreenProps, useIsFocused } from '@react-navigation/native'
import Signpost from 'lucide-react-native/icons/signpost'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDen } from '../../components/dens/denDisplay'
import InputDens from '../../components/dens/InputDens'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useBackPress } from '../../components/hooks/useBackPress'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useSaveThenClose } from '../../components/hooks/useSaveThenClose'
import { useToday } from '../../components/hooks/useToday'
import BannerNotice from '../../components/kit/BannerNotice'
import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import FieldsYearSettings from '../../components/yearPlan/FieldsYearSettings'
import ListYearSchedule from '../../components/yearPlan/ListYearSchedule'
import { useYearDraft } from '../../components/yearPlan/useYearDraft'
import { findDen } from '../../domain/dens/denDirectory'
import {
  formatProgramYear,
  getProgramYear,
  getProgramYearStart,
  getYearToPlan,
} from '../../domain/dens/programYear'
import {
  findSettingsErrors,
  pickRoutine,
  type YearSettings,
} from '../../domain/yearPlan/yearSettings'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { selectOwnDenIds } from '../../redux/home/homeSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { setInitialLedDens } from '../../redux/members/memberThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { saveYear, type YearDraft } from '../../redux/yearPlan/yearPlanThunks'

type Props = StaticScreenProps<{ denId?: string; year?: number } | undefined>

export default function YearPlanner(props: Props): React.ReactElement {
  const { denId: initialDenId, year: initialYear } = props.route.params ?? {}
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const saveThenClose = useSaveThenClose()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const ownDenId = useAppSelector((state) => selectOwnDenIds(state, today)[0])
  const [denId, setDenId] = useState(initialDenId ?? ownDenId)
  const [choices, setChoices] = useState<Partial<YearSettings>>({})
  const [isPreviewing, setIsPreviewing] = useState(false)
  const { yearStartMonth } = directory
  const defaultYear = initialYear ?? getYearToPlan(today)
  const year = choices.startDate ? getProgramYear(choices.startDate, yearStartMonth) : defaultYear
  const yearStart = getProgramYearStart(year, yearStartMonth)
  const denName = formatDen(findDen(directory, denId ?? null, yearStart))
  const currentDraft = useYearDraft(denId, year, choices)
  // Saving empties `currentDraft` while the screen is still visible.
  const [savedDraft, setSavedDraft] = useState<YearDraft>()
  const draft = savedDraft ?? currentDraft
  const isValid =
    draft !== undefined &&
    Object.keys(findSettingsErrors(draft.context, draft.settings, today)).length === 0
  const title = draft ? t('yearPlan.denTitle', { den: denName }) : t('yearPlan.title')
  const disableGuard = useDiscardGuard(Object.keys(choices).length > 0)
  useBackPress(() => setIsPreviewing(false), useIsFocused() && isPreviewing)

  function changeDen([newDenId]: string[]): void {
    setDenId(newDenId)
    setChoices(pickRoutine(choices))
  }

  function changeSettings(changes: Partial<YearSettings>): void {
    const isOtherYear =
      changes.startDate && getProgramYear(changes.startDate, yearStartMonth) !== year
    setChoices((previous) => ({ ...(isOtherYear ? pickRoutine(previous) : previous), ...changes }))
  }

  function saveDraft(shownDraft: YearDraft): boolean {
    const count = shownDraft.schedule.plans.length
    setSavedDraft(shownDraft)
    dispatch(saveYear(shownDraft, t('yearPlan.eventTitle', { den: denName })))
    if (count > 0) {
      dispatch(toastShown(t('yearPlan.added', { count })))
    }
    // Only "Plan my den's year" opens this screen without a den.
    if (!initialDenId) {
      dispatch(setInitialLedDens(directory.packId, [shownDraft.context.denId]))
    }
    disableGuard()
    return true
  }

  function addMeetings(shownDraft: YearDraft): Promise<void> {
    return saveThenClose(
      () => saveDraft(shownDraft),
      () => closeScreen(StackActions.popTo('DenDetail', { denId, year })),
    )
  }

  if (draft && isPreviewing) {
    return (
      <ScreenLayout
        footer={
          <ButtonAction
            flexGrow
            label={t('yearPlan.add', { count: draft.schedule.plans.length })}
            onPress={() => addMeetings(draft)}
            variant="accent"
          />
        }
        hasHero
        leading="close"
        title={title}>
        <ListYearSchedule
          draft={draft}
          onChange={changeSettings}
          onEdit={() => setIsPreviewing(false)}
        />
      </ScreenLayout>
    )
  }
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          isDisabled={!isValid}
          label={t('yearPlan.form.submit')}
          onPress={() => setIsPreviewing(true)}
        />
      }
      leading="close"
      title={title}>
      <ScreenScroll>
        <InputDens
          date={yearStart > today ? yearStart : today}
          isSingle
          label={t('yearPlan.form.den', { year: formatProgramYear(year) })}
          onChange={changeDen}
          value={denId ? [denId] : null}
        />
        {denId === undefined && (
          <BannerNotice icon={Signpost} message={t('yearPlan.form.introduction')} tone="primary" />
        )}
        {draft && <FieldsYearSettings draft={draft} onChange={changeSettings} />}
        {denId !== undefined && !draft && (
          <BannerNotice
            action={
              choices.startDate
                ? { label: t('yearPlan.form.reset'), onPress: () => setChoices({}) }
                : undefined
            }
            message={t('yearPlan.form.noRank')}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
