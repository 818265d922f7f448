import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import { useTranslation } from 'react-i18next'

import type { CsvError } from '../../domain/csv/CsvError'
import CardSheetStatus from './CardSheetStatus'
import { getCsvErrorMessage } from './getCsvErrorMessage'

type Props = { error: CsvError }

/** A missing column is shown as a question, since the leader can choose it below. */
export default function CardSheetError(props: Props): React.ReactElement {
  const { error } = props
  const { t } = useTranslation()
  const isQuestion = error.code === 'noNameColumn' || error.code === 'noAwardColumn'
  return (
    <CardSheetStatus
      icon={isQuestion ? CircleQuestionMark : FileExclamationPoint}
      message={getCsvErrorMessage(error)}
      title={t(isQuestion ? 'scouts.columns.missing' : 'scouts.csv.layoutErrorTitle')}
      tone={isQuestion ? 'warning' : 'danger'}
    />
  )
}
