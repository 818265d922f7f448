import UserMinus from 'lucide-react-native/icons/user-minus'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { NamedClaim } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { releaseClaim } from '../../redux/responses/claimThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileInitials from '../kit/TileInitials'
import { useConfirm } from '../sheets/useConfirm'

type Props = { claim: NamedClaim }

export default function RowClaim(props: Props): React.ReactElement {
  const { contribution, displayName: name, id, isWriteIn } = props.claim
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const isOffline = useAppSelector(selectIsOffline)

  function confirmRelease(): void {
    confirm({
      confirmLabel: t('responses.sheet.remove'),
      icon: UserMinus,
      isDestructive: true,
      message: t('responses.sheet.removeMessage'),
      onConfirm: () => dispatch(releaseClaim(id)),
      title: t('responses.sheet.removeTitle', { name }),
    })
  }

  return (
    <Row gap={12}>
      <TileInitials name={name} />
      <TextPair
        detail={joinDetails(contribution, isWriteIn && t('signups.writeIn.tag'))}
        title={name}
        trailing={
          <ButtonLink
            accessibilityLabel={t('responses.sheet.removeLabel', { name })}
            color="danger"
            isDisabled={isOffline}
            label={t('responses.sheet.remove')}
            onPress={confirmRelease}
          />
        }
      />
    </Row>
  )
}
