import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'

type Props = { eventId: string }

export default function ButtonPackingList(props: Props): React.ReactElement | null {
  const { eventId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const itemCount = useAppSelector((state) => selectFeedEvent(state, eventId)?.packingList.length)
  return itemCount ? (
    <ButtonLink
      label={t('events.packing.sectionTitle')}
      onPress={() => navigation.navigate('PackingList', { eventId })}
    />
  ) : null
}
