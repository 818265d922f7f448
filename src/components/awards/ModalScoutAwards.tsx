import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import Pencil from 'lucide-react-native/icons/pencil'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { sortBy } from '../../domain/collections'
import { formatScoutName } from '../../domain/scouts/names'
import { formatDate } from '../../domain/time/formatting'
import type { AwardItem, Scout } from '../../generated/api'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { setAwardsGiven } from '../../redux/awards/awardThunks'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import { useChooseAwardTarget } from './useChooseAwardTarget'

type Props = {
  meetingId: string
  onClose: () => void
  onEdit: (item: AwardItem) => void
  scout: Scout
}

/** A scout's awards at one meeting, to check, move or edit one at a time. */
export default function ModalScoutAwards(props: Props): React.ReactElement {
  const { meetingId, onClose, onEdit, scout } = props
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const dispatch = useAppDispatch()
  const chooseTarget = useChooseAwardTarget(meetingId)
  const items = useShallowSelector((state) =>
    selectMeetingAwards(state, meetingId).filter(({ scoutId }) => scoutId === scout.id),
  )
  const name = formatScoutName(scout)

  useEffect(() => {
    if (items.length === 0) {
      onClose()
    }
  }, [items, onClose])

  return (
    <ModalSheet onDismiss={onClose} title={name}>
      <View style={sheetStyles.rows}>
        {sortBy(items, ({ award }) => award).map((item) => {
          const { award, carriedFromDate, given, id } = item
          const month = carriedFromDate && formatDate(carriedFromDate, 'month')
          return (
            <Row flexWrap gap={4} justifyContent="flex-end" key={id}>
              <View style={hasLargeText && !given ? styles.fullWidth : layoutStyles.grow}>
                <RowCheckbox
                  detail={month ? t('awards.carriedFrom', { month }) : undefined}
                  isChecked={given}
                  onChange={(isChecked) => dispatch(setAwardsGiven([id], isChecked))}
                  title={award}
                />
              </View>
              {!given && (
                <ButtonLink
                  accessibilityLabel={t('awards.move.label', { award })}
                  icon={CalendarArrowUp}
                  label={t('awards.move.action')}
                  onPress={() => chooseTarget([item])}
                />
              )}
              <ButtonIcon
                color="textMuted"
                icon={Pencil}
                label={t('awards.editLabel', { award, name })}
                onPress={() => onEdit(item)}
              />
            </Row>
          )
        })}
      </View>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } })
