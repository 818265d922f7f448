import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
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
  const dispatch = useAppDispatch()
  const { clipboard, share } = useServices()
  const { errorMessage, runRequest } = useRequest()
  const isBlank = text.trim() === ''

  function copyText(): void {
    clipboard.copyText(text)
    dispatch(toastShown(t('common.copied')))
    onExport()
  }

  return (
    <Column gap={8} grows>
      <BannerError message={errorMessage} />
      <Row>
        <ButtonAction
          grows
          icon={Copy}
          isDisabled={isBlank}
          label={t('sharing.copy')}
          onPress={copyText}
          variant="tonal"
        />
        <ButtonAction
          grows
          icon={Share}
          isDisabled={isBlank}
          label={t('sharing.share')}
          onPress={() => runRequest(() => share.shareText(text).then(onExport))}
        />
      </Row>
    </Column>
  )
}
