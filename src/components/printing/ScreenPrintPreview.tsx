import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'

import type { PrintDocument } from '../../domain/printing/layout'
import { useServices } from '../../global/services/ServicesContext'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import ScreenLayout from '../layout/ScreenLayout'

type Props = {
  document: PrintDocument
  /** A line of muted text above the print button. */
  hint?: string
  /** A banner or options above the print button. */
  notice?: React.ReactNode
  segments?: React.ReactNode
  title: string
}

export default function ScreenPrintPreview(props: Props): React.ReactElement {
  const { document, hint, notice, segments, title } = props
  const { t } = useTranslation()
  const { Preview, printDocument } = useServices().printer
  const { errorMessage, isPending, runRequest } = useRequest()
  return (
    <ScreenLayout
      footer={
        <Column flexGrow gap={8}>
          {notice}
          {hint !== undefined && (
            <AppText align="center" color="textMuted" variant="detail">
              {hint}
            </AppText>
          )}
          <BannerError message={errorMessage && t('printing.failed')} />
          <ButtonAction
            icon={Printer}
            isLoading={isPending}
            label={t('printing.print')}
            onPress={() => runRequest(() => printDocument(document))}
          />
        </Column>
      }
      segments={segments}
      title={title}>
      <Preview document={document} />
    </ScreenLayout>
  )
}
