import { useTranslation } from 'react-i18next'

import { listDefaultIds } from '../../domain/packYear/proposals'
import type { CopyProposal } from '../../domain/packYear/yearCopy'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { useFormatDens } from '../dens/useFormatDens'
import type { SelectionItem } from './ModalSelection'
import RowSelection from './RowSelection'
import { useFindProposalWarning } from './useFindProposalWarning'

type Props = {
  onChange: (copyIds: readonly string[]) => void
  proposals: readonly CopyProposal[]
  title: string
  value: readonly string[]
}

export default function RowCopyEvents(props: Props): React.ReactElement {
  const { onChange, proposals, title, value } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const findWarning = useFindProposalWarning()
  const warningCount = proposals.filter(
    (proposal) => value.includes(proposal.id) && findWarning(proposal),
  ).length

  function buildItem(proposal: CopyProposal): SelectionItem {
    const { denIds, times } = proposal.draft
    const date = formatStandaloneDate(times.startDate, 'full')
    const detail = joinDetails(date, formatDens(denIds, times.startDate), findWarning(proposal))
    return { detail, id: proposal.id, title: proposal.draft.title }
  }

  return (
    <RowSelection
      defaultIds={listDefaultIds(proposals)}
      detail={joinDetails(
        t('packYear.next.copyDetail', { count: value.length || proposals.length }),
        warningCount > 0 && t('packYear.next.warningCount', { count: warningCount }),
      )}
      listItems={() => proposals.map(buildItem)}
      onChange={onChange}
      sheetTitle={t('packYear.next.chooseEvents')}
      title={title}
      value={value}
    />
  )
}
