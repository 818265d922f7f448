import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'

import { formatDen } from '../../components/dens/denDisplay'
import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import GridProgress from '../../components/progress/GridProgress'
import { buildProgressFile } from '../../components/progress/progressExports'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { useConfirm } from '../../components/sheets/useConfirm'
import type { DenYear } from '../../domain/progress/denYear'
import { useServices } from '../../global/services/ServicesContext'

type Props = StaticScreenProps<DenParams>

export default function DenProgress(props: Props): React.ReactElement {
  const { params } = props.route
  const { t } = useTranslation()
  const { share } = useServices()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const denYear = useDenYear(params)
  if (!denYear) {
    return <ScreenDenMissing />
  }

  function confirmExport(exportedYear: DenYear): void {
    confirm({
      confirmLabel: t('progress.csv.confirm'),
      icon: FileSpreadsheet,
      message: t('progress.csv.message', { count: exportedYear.scouts.length }),
      onConfirm: () => share.shareFile(buildProgressFile(exportedYear)),
      title: t('progress.csv.title'),
    })
  }

  return (
    <ScreenLayout
      footer={
        <>
          <ButtonAction
            flexGrow
            icon={Printer}
            label={t('progress.grid.print')}
            onPress={() => navigation.navigate('ProgressPreview', params)}
            variant="tonal"
          />
          <ButtonAction
            flexGrow
            icon={FileSpreadsheet}
            label={t('progress.csv.open')}
            onPress={() => confirmExport(denYear)}
            variant="tonal"
          />
        </>
      }
      title={t('progress.grid.title', { den: formatDen(denYear.den) })}>
      <GridProgress denYear={denYear} />
    </ScreenLayout>
  )
}
