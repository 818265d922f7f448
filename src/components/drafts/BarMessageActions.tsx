import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useCopyText } from '../hooks/useCopyText'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import Row from '../kit/Row'

type Props = { onExport: () => void; text: string }

/** Copies or shares `text`, then calls `onExport`. */
export default function BarMessageActions(props: Props): React.ReactElement {
  const { onExport, text } = props
  const { t } = useTranslation()
  const copyText = useCopyText()
  const { share } = useServices()
  const { errorMessage, runRequest } = useRequest()
  const isBlank = text.trim() === ''

  function copyMessage(): void {
    copyText(text)
    onExport()
  }

  return (
    <Column flexGrow gap={8}>
      <BannerError message={errorMessage} />
      <Row>
        <ButtonAction
          flexGrow
          icon={Copy}
          isDisabled={isBlank}
          label={t('sharing.copy')}
          onPress={copyMessage}
          variant="tonal"
        />
        <ButtonAction
          flexGrow
          icon={Share}
          isDisabled={isBlank}
          label={t('sharing.share')}
          onPress={() => runRequest(() => share.shareText(text).then(onExport))}
        />
      </Row>
    </Column>
  )
}
