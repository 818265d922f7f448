import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** For a leader or co-leader of the active pack. */
export default function RowParentPreview(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('family.preview.detail')}
      leading={<TileIcon icon={Eye} tone="purple" />}
      onPress={() => navigation.navigate('ParentPreview')}
      title={t('family.preview.title')}
    />
  )
}
