import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { listPlans } from '../../domain/adventures/adventurePlans'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { Advancement } from '../../domain/progress/advancements'
import { listMeetingAdventures } from '../../domain/progress/denMeetings'
import { useShallowSelector } from '../../redux/hooks'
import { selectTables } from '../../redux/planning/planningSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import RowDenMeeting from './RowDenMeeting'

type Props = { adventure: Advancement; meetings: readonly ResolvedMeeting[] }

/** Those of a den's `meetings` that work on the adventure, and its built-in plans. */
export default function SectionsAdventurePlans(props: Props): React.ReactElement {
  const { adventure } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const meetings = useShallowSelector((state) =>
    props.meetings.filter((meeting) =>
      listMeetingAdventures(selectTables(state), meeting).includes(adventure),
    ),
  )
  const plans = listPlans(adventure.id)
  return (
    <>
      {meetings.length > 0 && (
        <Section title={t('progress.adventure.meetings')}>
          <CardRows>
            {meetings.map((meeting) => (
              <RowDenMeeting key={meeting.id} meeting={meeting} today={today} />
            ))}
          </CardRows>
        </Section>
      )}
      {plans.length > 0 && (
        <Section title={t('progress.adventure.plans')}>
          <CardRows>
            {plans.map(({ id, summary, title }) => (
              <RowItem
                detail={summary}
                key={id}
                leading={<TileIcon icon={ClipboardList} />}
                onPress={() => navigation.navigate('LibraryItemDetail', { itemId: id })}
                title={title}
              />
            ))}
          </CardRows>
        </Section>
      )}
    </>
  )
}
