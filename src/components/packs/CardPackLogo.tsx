import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { pickPackLogo, removePackLogo } from '../../redux/memberships/packThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useAccountGate } from '../account/useAccountGate'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TilePack from './TilePack'

type Props = { pack: Pack }

export default function CardPackLogo(props: Props): React.ReactElement {
  const { id: packId, logoPath } = props.pack
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { requireAdult } = useAccountGate()
  const confirmRequest = useConfirmRequest()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)

  async function pickLogo(): Promise<void> {
    if (await requireAdult()) {
      await runRequest(() => dispatch(pickPackLogo(packId)))
    }
  }

  function confirmRemoval(): void {
    confirmRequest(removePackLogo(packId), {
      ...t('packs.logo.removal', { returnObjects: true }),
      icon: Trash2,
      isDestructive: true,
    })
  }

  return (
    <Card>
      <Row gap={12}>
        <TilePack logoPath={logoPath} size={64} />
        <TextPair detail={t('packs.logo.hint')} showsFullText title={t('packs.logo.label')} />
      </Row>
      <BannerError message={errorMessage} />
      <Row flexWrap>
        <ButtonAction
          flexGrow
          isCompact
          isDisabled={isOffline}
          isLoading={isPending}
          label={t(logoPath ? 'packs.logo.change' : 'packs.logo.add')}
          onPress={pickLogo}
          variant="tonal"
        />
        {logoPath !== null && (
          <ButtonAction
            flexGrow
            isCompact
            isDisabled={isOffline || isPending}
            label={t('packs.logo.remove')}
            onPress={confirmRemoval}
            variant="neutral"
          />
        )}
      </Row>
    </Card>
  )
}
