import { useNavigation } from '@react-navigation/native'
import BookCheck from 'lucide-react-native/icons/book-check'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectRosterDenCount } from '../../redux/scouts/scoutSelectors'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** Opens the Scoutbook entries of all dens. With scouts in one den, that den's page has them all. */
export default function CardPackScoutbook(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const denCount = useAppSelector(selectRosterDenCount)
  if (denCount < 2) {
    return null
  }
  return (
    <CardRows>
      <RowItem
        detail={t('progress.scoutbook.allDens')}
        leading={<TileIcon icon={BookCheck} />}
        onPress={() => navigation.navigate('ScoutbookEntries')}
        title={t('progress.scoutbook.title')}
      />
    </CardRows>
  )
}
