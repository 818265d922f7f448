import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatPackName } from '../../components/packs/formatPackName'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { createProgressDocument } from '../../components/progress/progressExports'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<DenParams>

export default function ProgressPreview(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const denYear = useDenYear(props.route.params)
  const packName = formatPackName(useAppSelector(selectPackProfile))
  if (!denYear) {
    return <ScreenDenMissing />
  }
  return (
    <ScreenPrintPreview
      document={createProgressDocument(denYear, packName)}
      hint={t('progress.grid.printNotice')}
      title={t('progress.grid.printTitle')}
    />
  )
}
