import { useNavigation } from '@react-navigation/native'
import LogIn from 'lucide-react-native/icons/log-in'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppSelector } from '../../redux/hooks'
import { selectUser } from '../../redux/session/sessionSlice'
import Card from '../kit/Card'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import TileInitials from '../kit/TileInitials'
import { useAccountGate } from './useAccountGate'

const TILE_SIZE = 48

export default function CardAccount(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { requireSignIn } = useAccountGate()
  const user = useAppSelector(selectUser)
  const name = user?.displayName || t('account.unnamed')
  return (
    <Card isRaised style={styles.card}>
      {user ? (
        <RowItem
          detail={t('account.menuDetail')}
          leading={<TileInitials name={name} size={TILE_SIZE} />}
          onPress={() => navigation.navigate('Settings')}
          title={name}
        />
      ) : (
        <RowItem
          detail={t('account.signInDetail')}
          leading={<TileIcon icon={LogIn} size={TILE_SIZE} />}
          onPress={requireSignIn}
          title={t('account.signIn')}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: 3 } })
