import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { buildInviteLink, formatInviteCode } from '../../domain/packs/inviteCode'
import type { Invite, Pack } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { useAppTheme } from '../../global/theme/theme'
import { useAppSelector } from '../../redux/hooks'
import { rotateInviteCode } from '../../redux/packs/packThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { useShareInvite } from './useShareInvite'

type Props = { invite: Invite; pack: Pack }

export default function CardInvite(props: Props): React.ReactElement {
  const { invite, pack } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { appLinkOrigin } = useServices()
  const confirmRequest = useConfirmRequest()
  const shareInvite = useShareInvite()
  const isNarrowScreen = useIsNarrowScreen()
  const isOffline = useAppSelector(selectIsOffline)

  function confirmNewCode(): void {
    confirmRequest(rotateInviteCode(pack.id), {
      confirmLabel: t('packs.invite.replace'),
      icon: RefreshCw,
      message: t('packs.invite.replaceMessage'),
      title: t('packs.invite.replaceTitle'),
    })
  }

  return (
    <Card isRaised>
      <Row flexWrap gap={12}>
        <View accessible aria-label={t('packs.invite.qrCode')} role="img" style={styles.qrCode}>
          <QRCode
            backgroundColor={colors.onHeader}
            color={colors.header}
            quietZone={8}
            size={isNarrowScreen ? 92 : 104}
            value={buildInviteLink(appLinkOrigin, invite.code)}
          />
        </View>
        <Column gap={2} style={styles.code}>
          <AppText color="textMuted" variant="overline">
            {t('packs.invite.code')}
          </AppText>
          <AppText selectable testID="invite-code" variant={isNarrowScreen ? 'title' : 'headline'}>
            {formatInviteCode(invite.code)}
          </AppText>
          <AppText color="textMuted" variant="detail">
            {t('packs.invite.validity')}
          </AppText>
        </Column>
      </Row>
      <Row flexWrap>
        <ButtonAction
          flexGrow
          icon={Share}
          isCompact
          label={t('packs.invite.shareLink')}
          onPress={() => shareInvite(pack, invite)}
        />
        <ButtonAction
          flexGrow
          icon={RefreshCw}
          isCompact
          isDisabled={isOffline}
          label={t('packs.invite.newCode')}
          onPress={confirmNewCode}
          variant="tonal"
        />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  code: { flexBasis: 130, flexGrow: 1 },
  qrCode: { borderRadius: 8, overflow: 'hidden' },
})
