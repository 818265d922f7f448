import { useNavigation } from '@react-navigation/native'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** For leaders only: a parent's navigator has no Drafts screen. */
export default function RowDrafts(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('drafts.menuDetail')}
      leading={<TileIcon icon={Mail} tone="purple" />}
      onPress={() => navigation.navigate('Drafts')}
      title={t('drafts.title')}
    />
  )
}
