import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Megaphone from 'lucide-react-native/icons/megaphone'
import { useTranslation } from 'react-i18next'

import { filterReach } from '../../domain/notices/reach'
import { useAppSelector } from '../../redux/hooks'
import { selectIsChangeUnsent } from '../../redux/notices/noticeSelectors'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

type Props = { eventIds: string[]; title: string }

export default function RowWhoKnows(props: Props): React.ReactElement {
  const { eventIds, title } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rows = useAppSelector((state) => selectHouseholdReach(state, { eventIds }))
  const isUnsent = useAppSelector((state) => eventIds.some((id) => selectIsChangeUnsent(state, id)))
  const count = rows && filterReach(rows, 'unreached').length
  const countText = count === undefined ? undefined : t('notices.unreachedCount', { count })
  return (
    <RowItem
      detail={isUnsent ? t('notices.unsent.short') : countText}
      leading={
        count === 0 && !isUnsent ? (
          <TileIcon icon={CheckCheck} tone="success" />
        ) : (
          <TileIcon icon={Megaphone} tone="warning" />
        )
      }
      onPress={() => navigation.navigate('WhoKnows', { eventIds })}
      title={title}
    />
  )
}
