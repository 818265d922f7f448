import ListChecks from 'lucide-react-native/icons/list-checks'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import type { AwardLayout } from '../../domain/csv/awardColumns'
import type { ParsedAwards } from '../../domain/csv/parseAwardCsv'
import CardSheetError from '../csv/CardSheetError'
import { formatColumnLabel, formatSamples } from '../csv/formatColumns'
import RowColumn from '../csv/RowColumn'
import SectionColumns from '../csv/SectionColumns'
import { useChooseAwardColumn } from '../csv/useChooseAwardColumn'
import type { SheetLayoutState } from '../csv/useSheetLayout'
import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import CardStats, { type Stat } from '../kit/CardStats'
import Column from '../kit/Column'
import ScreenHero from '../layout/ScreenHero'

type Props = {
  awardCount: number
  duplicateCount: number
  layoutState: SheetLayoutState<AwardLayout> & { result: ParsedAwards | undefined }
  meetingTitle: string
  newScoutCount: number
}

export default function HeroAwardImport(props: Props): React.ReactElement {
  const { awardCount, duplicateCount, layoutState, meetingTitle, newScoutCount } = props
  const { error, layout, result } = layoutState
  const { incompleteRowNumbers = [], rows = [], settledRowCount = 0 } = result ?? {}
  const { indexes } = layout.awards
  const { t } = useTranslation()
  const chooseAwardColumn = useChooseAwardColumn(layoutState)
  const stats: Stat[] = [
    { color: 'success', label: t('awards.import.groups.new'), value: String(awardCount) },
    {
      color: 'primary',
      label: t('awards.import.newScouts', { count: newScoutCount }),
      value: String(newScoutCount),
    },
    { color: 'textMuted', label: t('awards.import.duplicates'), value: String(duplicateCount) },
  ]
  return (
    <>
      <Column>
        <ScreenHero card={error ? <CardSheetError error={error} /> : <CardStats stats={stats} />}>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {meetingTitle}
          </AppText>
        </ScreenHero>
        {incompleteRowNumbers.length > 0 && (
          <BannerNotice
            icon={TriangleAlert}
            message={t('awards.import.incompleteRows', {
              count: incompleteRowNumbers.length,
              rowNumber: incompleteRowNumbers[0],
            })}
          />
        )}
        {settledRowCount > 0 && (
          <BannerNotice
            icon={ListChecks}
            message={t('awards.import.settledRows', { count: settledRowCount })}
            tone="primary"
          />
        )}
        {newScoutCount > 0 && (
          <BannerNotice
            icon={UserPlus}
            message={t('awards.import.newScoutNotice')}
            tone="primary"
          />
        )}
      </Column>
      <SectionColumns scouts={rows} state={layoutState}>
        <RowColumn
          columnLabel={
            indexes.length === 1
              ? formatColumnLabel(layout.table, indexes[0])
              : t('awards.columns.count', { count: indexes.length })
          }
          detail={formatSamples(rows.map(({ award }) => award))}
          onPress={chooseAwardColumn}
          title={t('awards.field.label')}
        />
      </SectionColumns>
    </>
  )
}
