import { useTranslation } from 'react-i18next'

import type { AwardRow, Recipient } from '../../domain/awards/matchRecipients'
import { type ImportedAward, listNewRecipients } from '../../domain/awards/planAwardImport'
import { detectAwardLayout } from '../../domain/csv/awardColumns'
import { readAwards } from '../../domain/csv/parseAwardCsv'
import type { Sheet } from '../../domain/csv/readSheet'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { importAwards } from '../../redux/awards/awardThunks'
import { useAppDispatch } from '../../redux/hooks'
import { useChooseAwardColumn } from '../csv/useChooseAwardColumn'
import { useChooseNameColumn } from '../csv/useChooseColumn'
import { useSheetLayout } from '../csv/useSheetLayout'
import { useCloseScreen } from '../hooks/useCloseScreen'
import { useSaveThenClose } from '../hooks/useSaveThenClose'
import ButtonAction from '../kit/ButtonAction'
import ListGrouped from '../kit/ListGrouped'
import ScreenLayout from '../layout/ScreenLayout'
import HeroAwardImport from './HeroAwardImport'
import RowImportedAward from './RowImportedAward'
import RowRecipient from './RowRecipient'
import { useAwardImport } from './useAwardImport'
import { useChooseScout } from './useChooseScout'

const GROUP_KEYS = ['ambiguous', 'otherMeeting', 'new', 'thisMeeting'] as const
const NO_ROWS: AwardRow[] = []

type Props = { meeting: ResolvedMeeting; sheet: Sheet }

export default function AwardImportReview(props: Props): React.ReactElement {
  const { meeting, sheet } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const saveThenClose = useSaveThenClose()
  const layoutState = useSheetLayout(sheet, detectAwardLayout, readAwards)
  const { error, result } = layoutState
  const chooseNameColumn = useChooseNameColumn(layoutState)
  const chooseAwardColumn = useChooseAwardColumn(layoutState)
  const preview = useAwardImport(meeting, result?.rows ?? NO_ROWS)
  const chooseScout = useChooseScout(preview.ambiguousRecipients, preview.setMatch)
  const unmatchedRecipients = preview.ambiguousRecipients.filter(({ match }) => !match)
  const [nextUnmatched] = unmatchedRecipients
  const checkedAwards = preview.awards.filter(preview.isChecked)
  const duplicates = preview.awards.filter(({ existingMeetingId }) => existingMeetingId)
  const itemsByGroup = {
    ambiguous: preview.ambiguousRecipients,
    new: preview.awards.filter(({ existingMeetingId }) => !existingMeetingId),
    otherMeeting: duplicates.filter(({ existingMeetingId }) => existingMeetingId !== meeting.id),
    thisMeeting: duplicates.filter(({ existingMeetingId }) => existingMeetingId === meeting.id),
  }

  function applyImport(): Promise<void> {
    return saveThenClose(
      () => checkedAwards.length === 0 || dispatch(importAwards(meeting.id, checkedAwards)),
      closeScreen,
    )
  }

  function getNextStep(): { label: string; onPress: () => void } {
    if (error?.code === 'noNameColumn') {
      return { label: t('scouts.columns.choose'), onPress: () => chooseNameColumn(0) }
    }
    if (error?.code === 'noAwardColumn') {
      return { label: t('scouts.columns.choose'), onPress: chooseAwardColumn }
    }
    if (nextUnmatched) {
      const label = t('awards.import.match', { count: unmatchedRecipients.length })
      return { label, onPress: () => chooseScout(nextUnmatched) }
    }
    const label = error
      ? t('scouts.csv.back')
      : t('awards.import.apply', { count: checkedAwards.length })
    return { label, onPress: applyImport }
  }

  function renderRow(item: ImportedAward | Recipient): React.ReactElement {
    return 'candidates' in item ? (
      <RowRecipient onPress={() => chooseScout(item)} recipient={item} />
    ) : (
      <RowImportedAward
        isChecked={preview.isChecked(item)}
        item={item}
        onChange={(isChecked) => preview.setChecked(item, isChecked)}
      />
    )
  }

  return (
    <ScreenLayout
      footer={<ButtonAction flexGrow {...getNextStep()} />}
      hasHero
      leading="close"
      title={t('awards.import.title')}>
      <ListGrouped<ImportedAward | Recipient>
        ListHeaderComponent={
          <HeroAwardImport
            awardCount={checkedAwards.length}
            duplicateCount={duplicates.length}
            layoutState={layoutState}
            meetingTitle={meeting.title}
            newScoutCount={listNewRecipients(checkedAwards).length}
          />
        }
        groups={GROUP_KEYS.map((key) => ({
          data: itemsByGroup[key],
          key,
          title: t(`awards.import.groups.${key}`),
        }))}
        renderRow={renderRow}
      />
    </ScreenLayout>
  )
}
