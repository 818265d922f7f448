import { useNavigation } from '@react-navigation/native'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countAttendees } from '../../domain/progress/attendance'
import { formatScoutName } from '../../domain/scouts/names'
import { groupScoutsByDen } from '../../domain/scouts/roster'
import { useAppSelector } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { formatDen } from '../dens/denDisplay'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import ButtonAttendee, { ATTENDEE_PADDING } from './ButtonAttendee'
import type { WrapUpForm } from './useWrapUp'

// A longer list, such as a pack night's, would push the rest of the summary off the screen.
const MAX_INITIALLY_LISTED_SCOUTS = 16

type Props = { form: WrapUpForm; meeting: ResolvedMeeting }

export default function CardAttendance(props: Props): React.ReactElement {
  const { form, meeting } = props
  const { absentScoutIds, expectedScoutIds } = form.values
  const { t } = useTranslation()
  const navigation = useNavigation()
  const roster = useAppSelector((state) => selectRoster(state, meeting.date))
  const scouts = roster.filter(({ id }) => expectedScoutIds.includes(id))
  const [isCollapsed, setIsCollapsed] = useState(scouts.length > MAX_INITIALLY_LISTED_SCOUTS)
  const groups = isCollapsed ? [] : groupScoutsByDen(scouts)

  function formatHint(): string {
    if (scouts.length === 0) {
      return t('progress.wrapUp.noScouts')
    }
    return isCollapsed
      ? t('progress.wrapUp.cameCount', { total: scouts.length, value: countAttendees(form.values) })
      : t('progress.wrapUp.hint')
  }

  return (
    <Card isRaised>
      <Row flexWrap justifyContent="space-between" style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('progress.wrapUp.whoCame')}
        </AppText>
        <AppText color="textMuted" style={styles.hint} variant="detail">
          {formatHint()}
        </AppText>
      </Row>
      {groups.map((group) => (
        <Fragment key={group.den?.id ?? ''}>
          {groups.length > 1 && (
            <AppText color="textMuted" variant="overline">
              {formatDen(group.den)}
            </AppText>
          )}
          <View style={styles.grid}>
            {group.scouts.map((scout) => (
              <ButtonAttendee
                isPresent={!absentScoutIds.includes(scout.id)}
                key={scout.id}
                name={formatScoutName(scout)}
                onPress={() =>
                  form.setValues({ absentScoutIds: toggleSelection(absentScoutIds, scout.id) })
                }
              />
            ))}
          </View>
        </Fragment>
      ))}
      {isCollapsed && (
        <ButtonAction
          isCompact
          label={t('progress.wrapUp.expand')}
          onPress={() => setIsCollapsed(false)}
          variant="tonal"
        />
      )}
      {scouts.length === 0 && (
        <ButtonAction
          icon={UserPlus}
          isCompact
          label={t('progress.den.addScouts')}
          onPress={() => navigation.navigate('Scouts', { denId: meeting.event?.denIds[0] })}
          variant="tonal"
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -ATTENDEE_PADDING },
  heading: { rowGap: 0 },
  hint: { flexShrink: 1 },
})
