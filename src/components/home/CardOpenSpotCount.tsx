import { useNavigation } from '@react-navigation/native'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import { countOpenSpots } from '../../domain/responses/sheets'
import { useAppSelector } from '../../redux/hooks'
import { selectSheetsByEventId } from '../../redux/responses/responseSelectors'
import { useUpcomingEvents } from '../responses/useUpcomingEvents'
import CardCount from './CardCount'

export default function CardOpenSpotCount(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sheetsByEventId = useAppSelector(selectSheetsByEventId)
  const sheets = useUpcomingEvents().flatMap(({ id }) => sheetsByEventId.get(id) ?? [])
  const count = sumBy(sheets, ({ cap, claims }) =>
    countOpenSpots({ cap, claimCount: claims.length }),
  )
  return (
    <CardCount
      count={count}
      icon={HandHelping}
      label={t('home.counts.openSpots', { count })}
      onPress={() => navigation.navigate('LeaderSignups')}
      tone="orange"
    />
  )
}
