import { useNavigation } from '@react-navigation/native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { Pack } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectMemberActivity } from '../../redux/members/memberSelectors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

type Props = { pack: Pack }

/** The Pack tab's link to the joins and departures, with the latest one. */
export default function RowMemberActivity(props: Props): React.ReactElement {
  const { id: packId, timeZone } = props.pack
  const { t } = useTranslation()
  const navigation = useNavigation()
  const latest = useAppSelector((state) => selectMemberActivity(state, packId)[0])
  return (
    <RowItem
      detail={
        latest &&
        t(`members.activity.latest.${latest.kind}`, {
          date: formatDate(convertToLocal(latest.timestamp, timeZone).date, 'monthDay'),
          name: latest.member.displayName,
        })
      }
      leading={<TileIcon icon={DoorOpen} tone="pink" />}
      onPress={() => navigation.navigate('MemberActivity', { packId })}
      title={t('members.activity.title')}
    />
  )
}
