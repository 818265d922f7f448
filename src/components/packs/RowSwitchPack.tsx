import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectMemberships } from '../../redux/packs/packSelectors'
import { selectOffersLocalRecords } from '../../redux/planning/switcherSelectors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatPackNumber } from './formatPackName'
import ModalPackSwitcher from './ModalPackSwitcher'

export default function RowSwitchPack(): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const memberships = useAppSelector(selectMemberships)
  const offersLocalRecords = useAppSelector(selectOffersLocalRecords)

  function showSwitcher(): void {
    showSheet((close) => <ModalPackSwitcher onClose={close} />)
  }

  return (
    <RowItem
      detail={joinDetails(
        ...memberships.map(({ pack }) => formatPackNumber(pack)),
        offersLocalRecords && t('packs.switcher.phone'),
      )}
      leading={<TileIcon icon={ArrowLeftRight} tone="purple" />}
      onPress={showSwitcher}
      title={t('packs.switcher.title')}
    />
  )
}
