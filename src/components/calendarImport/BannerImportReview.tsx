import { useNavigation } from '@react-navigation/native'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import {
  selectPendingChangeCount,
  selectSourcesToReview,
} from '../../redux/calendarImport/calendarImportSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function BannerImportReview(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sources = useShallowSelector(selectSourcesToReview)
  const changeCount = useAppSelector((state) =>
    sumBy(sources, (source) => selectPendingChangeCount(state, source)),
  )
  if (changeCount === 0) {
    return null
  }
  const sourceId = sources.length === 1 ? sources[0]?.id : undefined
  return (
    <CardRows>
      <RowItem
        detail={sources.map(({ name }) => name).join(', ')}
        leading={<TileIcon icon={CalendarSync} tone="warning" />}
        onPress={() => navigation.navigate('CalendarImport', { sourceId })}
        title={t('calendarImport.pending', { count: changeCount })}
      />
    </CardRows>
  )
}
