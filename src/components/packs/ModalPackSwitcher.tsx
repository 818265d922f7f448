import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinDetails } from '../../domain/text'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActivePackId, selectMemberships } from '../../redux/packs/packSelectors'
import { packActivated } from '../../redux/packs/packsSlice'
import { selectOffersLocalRecords } from '../../redux/planning/switcherSelectors'
import { useOpenHome } from '../hooks/useOpenHome'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import { formatPackNumber } from './formatPackName'
import TilePack from './TilePack'

type Props = { onClose: () => void }

export default function ModalPackSwitcher(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const openHome = useOpenHome()
  const memberships = useAppSelector(selectMemberships)
  const activePackId = useAppSelector(selectActivePackId)
  const offersLocalRecords = useAppSelector(selectOffersLocalRecords)
  const currentTag = <Tag label={t('packs.current')} tone="primary" />

  function activatePack(packId: string | null): void {
    onClose()
    dispatch(packActivated(packId))
    openHome()
  }

  return (
    <ModalSheet onDismiss={onClose} title={t('packs.switcher.title')}>
      <View style={sheetStyles.rows}>
        {memberships.map(({ pack, role }) => (
          <RowItem
            detail={joinDetails(t(`members.roles.${role}`), pack.name)}
            key={pack.id}
            leading={<TilePack logoPath={pack.logoPath} />}
            onPress={() => activatePack(pack.id)}
            title={formatPackNumber(pack)}
            trailing={pack.id === activePackId && currentTag}
          />
        ))}
        {offersLocalRecords && (
          <RowItem
            detail={t('packs.switcher.phoneDetail')}
            leading={<TileIcon icon={Smartphone} tone="neutral" />}
            onPress={() => activatePack(null)}
            title={t('packs.switcher.phone')}
            trailing={activePackId === null && currentTag}
          />
        )}
      </View>
    </ModalSheet>
  )
}
