import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { buildInviteLink } from '../../domain/packs/inviteCode'
import { useServices } from '../../global/services/ServicesContext'
import { useAppTheme } from '../../global/theme/theme'

type Props = { code: string; size: number }

/** The QR code of an invite's link. It is dark on white in both schemes, so that cameras read it. */
export default function ImageInviteCode(props: Props): React.ReactElement {
  const { code, size } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { appLinkOrigin } = useServices()
  return (
    <View accessible aria-label={t('packs.invite.qrCode')} role="img" style={styles.frame}>
      <QRCode
        backgroundColor={colors.onHeader}
        color={colors.header}
        quietZone={size / 12}
        size={size}
        value={buildInviteLink(appLinkOrigin, code)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: 6, overflow: 'hidden' },
})
