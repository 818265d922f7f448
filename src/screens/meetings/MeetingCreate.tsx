import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import FilePlus from 'lucide-react-native/icons/file-plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import SectionOpenPlans from '../../components/dens/SectionOpenPlans'
import { useToday } from '../../components/hooks/useToday'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import CardRows from '../../components/kit/CardRows'
import Column from '../../components/kit/Column'
import RowItem from '../../components/kit/RowItem'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListTemplates from '../../components/meetings/ListTemplates'
import { type MeetingTarget, useCreateMeeting } from '../../components/meetings/useCreateMeeting'
import { listDens } from '../../domain/dens/denDirectory'
import { getProgramYear } from '../../domain/dens/programYear'
import { formatDate } from '../../domain/time/formatting'
import {
  selectCalendarEntries,
  selectNextUnplannedEntry,
} from '../../redux/calendar/calendarSelectors'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { selectOwnDenIds } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<MeetingTarget | undefined>

/** Every way to start a meeting: the den's adventures, a library plan, a template or blank. */
export default function MeetingCreate(props: Props): React.ReactElement {
  const { denId, eventId } = props.route.params ?? {}
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createMeeting = useCreateMeeting()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const ownDenIds = useAppSelector((state) => selectOwnDenIds(state, today))
  const entry = useAppSelector((state) =>
    eventId
      ? selectCalendarEntries(state).find(({ id }) => id === eventId)
      : selectNextUnplannedEntry(state, today, denId),
  )
  const date = entry?.startDate ?? today
  const dens = listDens(directory, denId ? [denId] : (entry?.denIds ?? ownDenIds), date)
  const header = (
    <Column>
      {entry && (
        <AppText color="textMuted">
          {t('yearPlan.picker.forEvent', { date: formatDate(date), title: entry.title })}
        </AppText>
      )}
      {dens.map((den) => (
        <SectionOpenPlans
          den={den}
          eventId={entry?.id}
          key={den.id}
          year={getProgramYear(date, directory.yearStartMonth)}
        />
      ))}
      <CardRows>
        <RowItem
          detail={t('library.fromPlanDetail')}
          leading={<TileIcon icon={BookOpen} tone="purple" />}
          onPress={() => navigation.navigate('PlanPicker', { eventId: entry?.id })}
          title={t('library.fromPlan')}
        />
      </CardRows>
      <AppText role="heading" style={styles.heading} variant="title">
        {t('meetings.new.template')}
      </AppText>
    </Column>
  )
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          icon={FilePlus}
          label={t('meetings.new.blank')}
          onPress={() => createMeeting({ eventId: entry?.id })}
          variant="tonal"
        />
      }
      title={t('meetings.newMeeting')}>
      <ListTemplates eventId={entry?.id} header={header} />
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ heading: { marginTop: 8 } })
