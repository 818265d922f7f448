import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useFormatDens } from '../../components/dens/useFormatDens'
import { useToday } from '../../components/hooks/useToday'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { formatPackName } from '../../components/packs/formatPackName'
import { renderFamilySection } from '../../components/printing/familySections'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { html } from '../../domain/printing/html'
import { createDocument, renderHeader } from '../../domain/printing/layout'
import { formatDate } from '../../domain/time/formatting'
import { selectColumns } from '../../redux/checklists/checklistSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectPackResponses } from '../../redux/responses/responseSelectors'

type Props = StaticScreenProps<{ checklistId: string }>

/** Prints a pack-wide checklist. RepliesPreview prints an event's. */
export default function ChecklistPreview(props: Props): React.ReactElement {
  const { checklistId } = props.route.params
  const { t } = useTranslation()
  const today = useToday()
  const formatDens = useFormatDens()
  const checklist = useAppSelector((state) => selectRecord(state, 'checklist', checklistId))
  const columns = useShallowSelector((state) => selectColumns(state, checklistId))
  const households = useAppSelector((state) => selectPackResponses(state)?.households) ?? []
  const profile = useAppSelector(selectPackProfile)
  if (!checklist) {
    return (
      <ScreenMissing
        message={t('checklists.missing.message')}
        title={t('checklists.missing.title')}
      />
    )
  }
  const { title } = checklist
  const subtitle = t('printing.families.asOf', { date: formatDate(today, 'monthDayYear') })
  const replies = households.map((household) => ({ household, rsvp: undefined }))
  const sections = [
    renderHeader({ overline: formatPackName(profile), subtitle, title }),
    renderFamilySection(t('checklists.groups.pack'), { columns, formatDens, replies }),
  ]
  const document = createDocument({
    body: html`${sections}`,
    fileName: `checklist-${today}`,
    title,
  })
  return <ScreenPrintPreview document={document} title={t('printing.families.action')} />
}
