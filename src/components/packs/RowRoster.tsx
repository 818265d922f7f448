import { useNavigation } from '@react-navigation/native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectCurrentScouts, selectRosterDenCount } from '../../redux/scouts/scoutSelectors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** The Pack tab's link to the roster. */
export default function RowRoster(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scouts = useAppSelector(selectCurrentScouts)
  const denCount = useAppSelector(selectRosterDenCount)
  return (
    <RowItem
      detail={joinDetails(
        t('scouts.scoutCount', { count: scouts.length }),
        denCount > 0 && t('scouts.denCount', { count: denCount }),
      )}
      leading={<TileIcon icon={PawPrint} tone="orange" />}
      onPress={() => navigation.navigate('Scouts')}
      title={t('scouts.title')}
    />
  )
}
