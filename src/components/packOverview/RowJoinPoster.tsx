import { useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowJoinPoster(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('printing.poster.detail')}
      leading={<TileIcon icon={QrCode} tone="teal" />}
      onPress={() => navigation.navigate('PosterPreview')}
      title={t('printing.poster.title')}
    />
  )
}
