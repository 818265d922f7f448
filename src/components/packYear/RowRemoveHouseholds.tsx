import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { hasCrossedOver } from '../../domain/packYear/denTransitions'
import type { RespondingHousehold } from '../../generated/api'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useFormatDens } from '../dens/useFormatDens'
import { useToday } from '../hooks/useToday'
import { formatHousehold } from '../households/householdDisplay'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import type { SelectionItem } from './ModalSelection'
import RowSelection from './RowSelection'

type Props = {
  households: readonly RespondingHousehold[]
  isOffline: boolean
  onChange: (householdIds: readonly string[]) => void
  value: readonly string[]
}

export default function RowRemoveHouseholds(props: Props): React.ReactElement {
  const { households, isOffline, onChange, value } = props
  const { t } = useTranslation()
  const today = useToday()
  const formatDens = useFormatDens()
  const directory = useAppSelector(selectDenDirectory)
  const haveCrossedOver = households.every((household) =>
    hasCrossedOver(household, directory, today),
  )
  const title = t('packYear.removal.option', { count: value.length || households.length })

  function buildItem(household: RespondingHousehold): SelectionItem {
    const detail = formatDens(listHouseholdDenIds(household.dens))
    return { detail, id: household.id, title: formatHousehold(household) }
  }

  return isOffline ? (
    <RowItem
      detail={t('packYear.removal.offline')}
      isDisabled
      leading={<TileIcon icon={WifiOff} size={24} tone="neutral" />}
      title={title}
    />
  ) : (
    <RowSelection
      defaultIds={households.map(({ id }) => id)}
      detail={t(haveCrossedOver ? 'packYear.removal.pastReason' : 'packYear.removal.futureReason')}
      listItems={() => households.map(buildItem)}
      onChange={onChange}
      sheetTitle={t('packYear.removal.choose')}
      title={title}
      value={value}
    />
  )
}
