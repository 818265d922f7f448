import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { listUnenteredCompletions } from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import { useToday } from '../hooks/useToday'
import ButtonIcon from '../kit/ButtonIcon'
import ModalSharePreview from '../sharing/ModalSharePreview'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatScoutbookList } from './scoutbookText'

type Props = { denYears: readonly DenYear[] }

/** Shares what is still to enter. It is hidden if there is nothing. */
export default function ButtonShareScoutbook(props: Props): React.ReactElement | null {
  const { denYears } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const today = useToday()
  if (denYears.flatMap(listUnenteredCompletions).length === 0) {
    return null
  }

  function previewList(): void {
    const title = t('progress.scoutbook.title')
    const version = {
      description: t('progress.scoutbook.shareNotice'),
      label: title,
      text: formatScoutbookList(denYears, today),
    }
    showSheet((close) => <ModalSharePreview onClose={close} title={title} versions={[version]} />)
  }

  return <ButtonIcon icon={Share} label={t('sharing.share')} onPress={previewList} />
}
