import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { formatInviteCode } from '../../domain/packs/inviteCode'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ModalSheet from '../sheets/ModalSheet'
import ImageInviteCode from './ImageInviteCode'

type Props = { onClose: () => void }

/** The active pack's QR code, large enough to scan across a table. */
export default function ModalInviteCode(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const { height, width } = useWindowDimensions()
  const code = useAppSelector((state) => selectActiveMembership(state)?.invite?.code ?? '')
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={onClose} />}
      onDismiss={onClose}
      title={t('packs.invite.scan')}>
      <ImageInviteCode code={code} size={Math.min(width - 2 * SCREEN_GUTTER, height * 0.45)} />
      <AppText align="center" selectable variant="display">
        {formatInviteCode(code)}
      </AppText>
      <AppText align="center" color="textMuted" variant="detail">
        {t('packs.invite.validity')}
      </AppText>
    </ModalSheet>
  )
}
