import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatInviteCode } from '../../domain/packs/inviteCode'
import type { Invite, Pack } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { rotateInviteCode } from '../../redux/memberships/packThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import TouchArea from '../kit/TouchArea'
import DeferredContent from '../layout/DeferredContent'
import ImageInviteCode from '../packs/ImageInviteCode'
import ModalInviteCode from '../packs/ModalInviteCode'
import { useShareInvite } from '../packs/useShareInvite'
import { useShowSheet } from '../sheets/useShowSheet'

const QR_CODE_SIZE = 58

type Props = { invite: Invite; pack: Pack }

export default function CardInvite(props: Props): React.ReactElement {
  const { invite, pack } = props
  const { t } = useTranslation()
  const confirmRequest = useConfirmRequest()
  const shareInvite = useShareInvite()
  const showSheet = useShowSheet()
  const hasLargeText = useHasLargeText()
  const isOffline = useAppSelector(selectIsOffline)

  function confirmNewCode(): void {
    confirmRequest(rotateInviteCode(pack.id), {
      confirmLabel: t('packs.invite.replace'),
      icon: RefreshCw,
      message: t('packs.invite.replaceMessage'),
      title: t('packs.invite.replaceTitle'),
    })
  }

  function enlargeCode(): void {
    showSheet((close) => <ModalInviteCode onClose={close} />)
  }

  return (
    <Card style={styles.card}>
      <TouchArea aria-label={t('packs.invite.enlarge')} onPress={enlargeCode} style={styles.qrCode}>
        <DeferredContent>
          <ImageInviteCode code={invite.code} size={QR_CODE_SIZE} />
        </DeferredContent>
      </TouchArea>
      <View style={styles.code}>
        <AppText selectable testID="invite-code" variant="title">
          {formatInviteCode(invite.code)}
        </AppText>
        <View style={!hasLargeText && styles.newCode}>
          <ButtonLink
            isDisabled={isOffline}
            label={t('packs.invite.newCode')}
            onPress={confirmNewCode}
          />
        </View>
      </View>
      <ButtonAction
        flexGrow
        icon={Share}
        isCompact
        label={t('packs.invite.shareLink')}
        onPress={() => shareInvite(pack, invite)}
        variant="tonal"
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 10 },
  // The button grows only once it has wrapped onto its own line.
  code: { alignItems: 'flex-start', flexGrow: 100 },
  // The link's touch target is taller than its text, at the default text size.
  newCode: { marginBottom: -10, marginTop: -12 },
  qrCode: { height: QR_CODE_SIZE, width: QR_CODE_SIZE },
})
