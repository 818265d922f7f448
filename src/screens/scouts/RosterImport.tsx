import { StackActions, type StaticScreenProps } from '@react-navigation/native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import CardSheetError from '../../components/csv/CardSheetError'
import CardSheetStatus from '../../components/csv/CardSheetStatus'
import SectionColumns from '../../components/csv/SectionColumns'
import { useChooseNameColumn } from '../../components/csv/useChooseColumn'
import type { LoadedSheet } from '../../components/csv/useLoadSheet'
import { useSheetLayout } from '../../components/csv/useSheetLayout'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useSaveThenClose } from '../../components/hooks/useSaveThenClose'
import { useToday } from '../../components/hooks/useToday'
import AppText from '../../components/kit/AppText'
import BannerNotice from '../../components/kit/BannerNotice'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListRosterMatches from '../../components/scouts/ListRosterMatches'
import { readRoster } from '../../domain/csv/parseRosterCsv'
import { detectRosterLayout } from '../../domain/csv/scoutColumns'
import { matchRoster, planRosterImport, type RosterChoices } from '../../domain/scouts/matchRoster'
import { resolveScoutRows } from '../../domain/scouts/roster'
import { joinDetails } from '../../domain/text'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { importRoster } from '../../redux/scouts/scoutThunks'

/** `importedCount` is the number of scouts imported since the Scouts screen opened. */
type Props = StaticScreenProps<LoadedSheet & { importedCount: number }>

export default function RosterImport(props: Props): React.ReactElement {
  const { fileName, importedCount, sheet } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const saveThenClose = useSaveThenClose()
  const store = useAppStore()
  // The roster and the date are read once, so that rows do not move during the review.
  const [today] = useState(useToday())
  const layoutState = useSheetLayout(sheet, detectRosterLayout, readRoster)
  const { error, result } = layoutState
  const chooseNameColumn = useChooseNameColumn(layoutState)
  const matches = useMemo(() => {
    const state = store.getState()
    const drafts = resolveScoutRows(result?.scouts ?? [], selectDenDirectory(state), today)
    return matchRoster(drafts, selectRoster(state, today))
  }, [result, store, today])
  const [choices, setChoices] = useState<RosterChoices>(new Map())
  const plan = planRosterImport(matches, choices)
  const applyLabel = joinDetails(
    plan.additions.length > 0 && t('scouts.import.add', { count: plan.additions.length }),
    plan.moves.length > 0 && t('scouts.move.confirm', { count: plan.moves.length }),
  )
  const { nonScoutCount = 0, scouts = [], unreadableRowNumbers = [] } = result ?? {}

  function applyImport(): Promise<void> {
    const params = { importedCount: importedCount + plan.additions.length }
    return saveThenClose(
      () => dispatch(importRoster(plan)),
      () => closeScreen(StackActions.popTo('Scouts', params)),
    )
  }

  const statusCard = error ? (
    <CardSheetError error={error} />
  ) : (
    <CardSheetStatus
      icon={ShieldCheck}
      message={t('scouts.import.privacy')}
      title={t('scouts.import.found', { count: scouts.length })}
      tone="success"
    />
  )
  const header = (
    <>
      <Column>
        <ScreenHero card={statusCard}>
          <AppText align="center" color="onHeaderMuted" numberOfLines={2} variant="detail">
            {fileName ?? t('scouts.paste.sourceName')}
          </AppText>
        </ScreenHero>
        {unreadableRowNumbers.length > 0 && (
          <BannerNotice
            icon={TriangleAlert}
            message={t('scouts.import.unreadableRows', {
              count: unreadableRowNumbers.length,
              rowNumber: unreadableRowNumbers[0],
            })}
          />
        )}
        {nonScoutCount > 0 && (
          <BannerNotice
            icon={UserMinus}
            message={t('scouts.import.nonScouts', { count: nonScoutCount })}
            tone="primary"
          />
        )}
      </Column>
      <SectionColumns scouts={scouts} state={layoutState} />
    </>
  )
  return (
    <ScreenLayout
      footer={
        error?.code === 'noNameColumn' ? (
          <ButtonAction
            flexGrow
            label={t('scouts.columns.choose')}
            onPress={() => chooseNameColumn(0)}
          />
        ) : (
          <ButtonAction
            flexGrow
            label={applyLabel || t(error ? 'scouts.csv.back' : 'common.done')}
            onPress={applyImport}
          />
        )
      }
      hasHero
      leading="close"
      title={t('scouts.import.review')}>
      <ListRosterMatches
        choices={choices}
        header={header}
        matches={matches}
        onChange={setChoices}
      />
    </ScreenLayout>
  )
}
