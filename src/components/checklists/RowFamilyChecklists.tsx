import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowFamilyChecklists(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('checklists.family.menuDetail')}
      leading={<TileIcon icon={ListChecks} tone="warning" />}
      onPress={() => navigation.navigate('FamilyChecklists', {})}
      title={t('checklists.family.menuTitle')}
    />
  )
}
