import type { StaticScreenProps } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirmRequest } from '../../components/account/useConfirmRequest'
import HeroIllustrated from '../../components/brand/HeroIllustrated'
import { useShowYear } from '../../components/calendar/useShowYear'
import { useToday } from '../../components/hooks/useToday'
import { formatHousehold } from '../../components/households/householdDisplay'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import CardPrompt from '../../components/kit/CardPrompt'
import CardRows from '../../components/kit/CardRows'
import RowCheckbox from '../../components/kit/RowCheckbox'
import HeroDetail from '../../components/layout/HeroDetail'
import HeroTitle from '../../components/layout/HeroTitle'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardDenTransitions from '../../components/packYear/CardDenTransitions'
import RowCopyEvents from '../../components/packYear/RowCopyEvents'
import RowRemoveHouseholds from '../../components/packYear/RowRemoveHouseholds'
import { formatProgramYear, getProgramYearStart } from '../../domain/dens/programYear'
import { hasLionDen, listDenTransitions } from '../../domain/packYear/denTransitions'
import { listDefaultIds } from '../../domain/packYear/proposals'
import { formatDate } from '../../domain/time/formatting'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import {
  selectCopyProposals,
  selectDepartingHouseholds,
} from '../../redux/packYear/packYearSelectors'
import { removeHouseholds, setUpYear } from '../../redux/packYear/packYearThunks'
import { selectCurrentScouts } from '../../redux/scouts/scoutSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

/** `year` is the program year to set up: the next one, or the current one after a late start. */
type Props = StaticScreenProps<{ year: number }>

export default function YearSetup(props: Props): React.ReactElement {
  const { year } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirmRequest = useConfirmRequest()
  const showYear = useShowYear()
  const today = useToday()
  const isOffline = useAppSelector(selectIsOffline)
  const directory = useAppSelector(selectDenDirectory)
  const transitions = listDenTransitions(directory, useAppSelector(selectCurrentScouts), year)
  const proposals = useAppSelector((state) => selectCopyProposals(state, year, today))
  const households = useAppSelector((state) => selectDepartingHouseholds(state, year, today))
  const [chosenCopyIds, setChosenCopyIds] = useState<readonly string[]>()
  const [chosenHouseholdIds, setChosenHouseholdIds] = useState<readonly string[]>([])
  const [addsLionDen, setAddsLionDen] = useState(true)

  const yearName = formatProgramYear(year)
  const yearStart = getProgramYearStart(year, directory.yearStartMonth)
  const timing = today < yearStart ? 'nextYear' : 'currentYear'
  const canAddLionDen = !hasLionDen(directory, year)
  const hasOptions = proposals.length > 0 || canAddLionDen || households.length > 0
  // Another leader's changes can shorten both lists while the screen is open.
  const copyIds =
    chosenCopyIds?.filter((copyId) => proposals.some(({ id }) => id === copyId)) ??
    listDefaultIds(proposals)
  const removedHouseholds = isOffline
    ? []
    : households.filter(({ id }) => chosenHouseholdIds.includes(id))
  const householdIds = removedHouseholds.map(({ id }) => id)
  const hasChanges = copyIds.length > 0 || (canAddLionDen && addsLionDen) || householdIds.length > 0

  function confirmRemoval(): Promise<boolean | undefined> {
    return confirmRequest(removeHouseholds(directory.packId, householdIds), {
      confirmLabel: t('packYear.removal.confirm'),
      icon: UserMinus,
      isDestructive: true,
      message: t('packYear.removal.message', {
        names: removedHouseholds.map(formatHousehold).join(', '),
      }),
      title: t('packYear.removal.title', { count: householdIds.length }),
    })
  }

  async function submitSetup(): Promise<void> {
    if (householdIds.length === 0 || (await confirmRemoval())) {
      showYear(year)
      await dispatch(setUpYear({ addsLionDen, copyIds, today, year }))
    }
  }

  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          label={t(hasChanges ? `packYear.next.${timing}.submit` : 'packYear.next.showYear', {
            year: yearName,
          })}
          onPress={submitSetup}
          variant={hasChanges ? 'accent' : 'tonal'}
        />
      }
      hasHero>
      <ScreenScroll>
        <HeroIllustrated
          card={transitions.length > 0 && <CardDenTransitions transitions={transitions} />}
          illustration="signpost">
          <HeroTitle title={t('packYear.next.title', { year: yearName })} />
          <HeroDetail
            icon={CalendarIcon}
            text={t(`packYear.next.${timing}.moveUp`, {
              date: formatDate(yearStart, 'longMonthDay'),
            })}
          />
        </HeroIllustrated>
        <AppText color="textMuted" variant="detail">
          {t('packYear.next.explanation')}
        </AppText>
        {hasOptions ? (
          <CardRows>
            {proposals.length > 0 && (
              <RowCopyEvents
                onChange={setChosenCopyIds}
                proposals={proposals}
                title={t(`packYear.next.${timing}.copy`)}
                value={copyIds}
              />
            )}
            {canAddLionDen && (
              <RowCheckbox
                isChecked={addsLionDen}
                onChange={setAddsLionDen}
                title={t('packYear.next.addLionDen')}
              />
            )}
            {households.length > 0 && (
              <RowRemoveHouseholds
                households={households}
                isOffline={isOffline}
                onChange={setChosenHouseholdIds}
                value={householdIds}
              />
            )}
          </CardRows>
        ) : (
          <CardPrompt
            icon={CalendarCheck}
            message={t('packYear.next.doneMessage')}
            title={t('packYear.next.doneTitle', { year: yearName })}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
