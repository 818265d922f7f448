import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { isOnRoster } from '../../domain/progress/attendance'
import { formatScoutName } from '../../domain/scouts/names'
import { groupScoutsByDen } from '../../domain/scouts/roster'
import { useAppSelector } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { formatDen } from '../dens/denDisplay'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Row from '../kit/Row'
import { usePickScout } from '../scouts/usePickScout'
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
  const pickScout = usePickScout()
  const roster = useAppSelector((state) => selectRoster(state, meeting.date))
  const scouts = roster.filter(({ id }) => expectedScoutIds.includes(id))
  const [isCollapsed, setIsCollapsed] = useState(scouts.length > MAX_INITIALLY_LISTED_SCOUTS)
  const otherScouts = roster.filter(
    (scout) => !scouts.includes(scout) && isOnRoster(scout, meeting.date),
  )
  const groups = isCollapsed ? [] : groupScoutsByDen(scouts)
  const presentCount = scouts.filter(({ id }) => !absentScoutIds.includes(id)).length

  async function addVisitor(): Promise<void> {
    const scout = await pickScout(t('progress.wrapUp.visitorTitle'), otherScouts)
    if (scout) {
      form.setValues({
        absentScoutIds: absentScoutIds.filter((id) => id !== scout.id),
        expectedScoutIds: [...expectedScoutIds, scout.id],
      })
    }
  }

  function formatHint(): string {
    if (scouts.length === 0) {
      return t('progress.wrapUp.noScouts')
    }
    return isCollapsed
      ? t('progress.wrapUp.cameCount', { total: scouts.length, value: presentCount })
      : t('progress.wrapUp.hint')
  }

  const visitorLink = otherScouts.length > 0 && (
    <View style={styles.visitorCell}>
      <ButtonLink icon={Plus} label={t('common.someoneElse')} onPress={addVisitor} />
    </View>
  )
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
      {groups.map((group, index) => (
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
            {index === groups.length - 1 && visitorLink}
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
        <Row flexWrap>
          <ButtonAction
            flexGrow
            icon={UserPlus}
            isCompact
            label={t('progress.den.addScouts')}
            onPress={() => navigation.navigate('Scouts', { denId: meeting.event?.denIds[0] })}
            variant="tonal"
          />
          {visitorLink}
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -ATTENDEE_PADDING },
  heading: { rowGap: 0 },
  hint: { flexShrink: 1 },
  visitorCell: { alignItems: 'center', justifyContent: 'center', minWidth: '50%' },
})
