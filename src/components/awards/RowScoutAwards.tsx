import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listAwardIds, type ScoutAwards } from '../../domain/awards/awardList'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useServices } from '../../global/services/ServicesContext'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { markScoutAway } from '../../redux/awards/awardMoves'
import { selectIsScoutAway } from '../../redux/awards/awardSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'
import Column from '../kit/Column'
import IconCheckbox from '../kit/IconCheckbox'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TouchArea from '../kit/TouchArea'
import { IsPracticeContext, useAwardChecks } from './useAwardChecks'

type Props = {
  /** Sizes the text for reading aloud. */
  isLarge?: boolean
  meetingId: string
  onShowDetails?: (recipient: ScoutAwards) => void
  recipient: ScoutAwards
}

/** One tap gives all of a scout's awards, and renders no other row. */
export default memo(function RowScoutAwards(props: Props): React.ReactElement {
  const { isLarge, meetingId, onShowDetails, recipient } = props
  const { awards, scout } = recipient
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const hasLargeText = useHasLargeText()
  const isPractice = useContext(IsPracticeContext)
  const isAway = useAppSelector((state) => selectIsScoutAway(state, meetingId, scout.id))
  const { areAllGiven, givenCount, toggleAll } = useAwardChecks(listAwardIds([recipient]))
  const name = formatScoutName(scout)
  const carriedFromDate = awards.find((award) => award.carriedFromDate)?.carriedFromDate
  const status = joinDetails(
    isAway && t('awards.away.status'),
    givenCount > 0 && t('awards.progress', { givenCount, totalCount: awards.length }),
    carriedFromDate && t('awards.carriedFrom', { month: formatDate(carriedFromDate, 'month') }),
  )

  function toggleChecked(): void {
    if (!areAllGiven) {
      haptics.playHaptic('checkOff')
    }
    toggleAll()
  }

  return (
    <Row
      flexWrap={hasLargeText}
      gap={0}
      justifyContent="flex-end"
      style={!onShowDetails && styles.rowWithoutMenu}>
      <TouchArea
        aria-checked={givenCount > 0 && (areAllGiven || 'mixed')}
        onPress={toggleChecked}
        role="checkbox"
        style={[rowStyles.row, hasLargeText ? styles.wideCheckbox : styles.checkbox]}>
        <IconCheckbox isChecked={areAllGiven} />
        <Column flexGrow gap={1}>
          <AppText
            color={areAllGiven ? 'textMuted' : 'text'}
            variant={isLarge ? 'headline' : 'itemTitle'}>
            {name}
          </AppText>
          <AppText
            color={isLarge && !areAllGiven ? 'text' : 'textMuted'}
            variant={isLarge ? 'body' : 'detail'}>
            {joinDetails(...awards.map(({ award }) => award))}
          </AppText>
          {!areAllGiven && status !== '' && (
            <Row style={styles.status}>
              <Tag label={status} tone="warning" />
            </Row>
          )}
        </Column>
      </TouchArea>
      <View style={styles.away}>
        {!areAllGiven && !isPractice && (
          <ButtonLink
            accessibilityLabel={t('awards.away.label', { name })}
            label={t('awards.away.action')}
            onPress={() => dispatch(markScoutAway(meetingId, scout))}
          />
        )}
      </View>
      {onShowDetails && (
        <ButtonIcon
          color="textMuted"
          icon={EllipsisVertical}
          label={t('awards.detailsLabel', { name })}
          onPress={() => onShowDetails(recipient)}
        />
      )}
    </Row>
  )
})

const styles = StyleSheet.create({
  // Reserved when empty, so that checking a row does not move the rows below it.
  away: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  checkbox: { flex: 1, paddingRight: 8 },
  rowWithoutMenu: { paddingRight: 12 },
  status: { paddingTop: 3 },
  wideCheckbox: { paddingBottom: 0, width: '100%' },
})
