import Link from 'lucide-react-native/icons/link'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'

import { buildFamilyLink, formatInviteCode } from '../../domain/packs/inviteCode'
import type { Membership } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import { unlinkOwnHousehold } from '../../redux/memberships/packThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useConfirmRequest } from '../account/useConfirmRequest'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import TileInitials from '../kit/TileInitials'
import { useShowSheet } from '../sheets/useShowSheet'
import CardFamilyCode from './CardFamilyCode'
import ModalFamilyCode from './ModalFamilyCode'

type Props = { membership: Membership }

export default function SectionHousehold(props: Props): React.ReactElement {
  const { familyCode, invite, pack, relativeNames } = props.membership
  const { t } = useTranslation()
  const { appLinkOrigin, share } = useServices()
  const confirmRequest = useConfirmRequest()
  const showSheet = useShowSheet()
  const isOffline = useAppSelector(selectIsOffline)

  function shareFamilyCode(): void {
    share.shareText(
      t(invite ? 'members.familyCode.messageWithInvite' : 'members.familyCode.message', {
        code: formatInviteCode(familyCode),
        link: buildFamilyLink(appLinkOrigin, familyCode, invite?.code),
        number: pack.number,
      }),
    )
  }

  function askFamilyCode(): void {
    showSheet<boolean>((close) => <ModalFamilyCode onClose={close} packId={pack.id} />)
  }

  function confirmUnlink(): void {
    confirmRequest(unlinkOwnHousehold(pack.id), {
      ...t('members.questions.unlinkSelf', { returnObjects: true }),
      icon: Unlink,
    })
  }

  return (
    <Section title={t('members.myFamily.household')}>
      <CardFamilyCode
        code={familyCode}
        label={t('members.familyCode.own')}
        message={t('members.familyCode.purpose')}
        onShare={shareFamilyCode}
        shareLabel={t('members.familyCode.share')}
      />
      <CardRows>
        {relativeNames.map((name, index) => (
          <RowItem
            detail={t('members.myFamily.relativeDetail')}
            key={index}
            leading={<TileInitials name={name} />}
            title={name}
          />
        ))}
        <RowItem
          detail={t('members.familyCode.enterDetail')}
          isDisabled={isOffline}
          leading={<TileIcon icon={Link} tone="teal" />}
          onPress={askFamilyCode}
          title={t('members.familyCode.enter')}
        />
        {relativeNames.length > 0 && (
          <RowItem
            isDisabled={isOffline}
            leading={<TileIcon icon={Unlink} tone="neutral" />}
            onPress={confirmUnlink}
            title={t('members.actions.unlink')}
          />
        )}
      </CardRows>
    </Section>
  )
}
