import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import { collapseMoves, findMoveWarning, type PlanMove } from '../../domain/yearPlan/planShift'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { selectRecord, selectTables } from '../../redux/planning/planningSelectors'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { moves: PlanMove[]; onClose: CloseSheet<PlanMove[]> }

/** Previews `moves`, and closes with those that the leader chose. */
export default function ModalPlanShift(props: Props): React.ReactElement {
  const { moves, onClose } = props
  const { t } = useTranslation()
  const lastMove = moves.at(-1)
  const addsEvent = useAppSelector((state) => !selectRecord(state, 'event', lastMove?.target.id))
  const titles = useShallowSelector((state) =>
    moves.map(({ meetings }) => selectMeeting(state, meetings[0]?.id)?.title),
  )
  const tables = useAppSelector(selectTables)

  function renderTag(move: PlanMove): React.ReactNode {
    const warning = findMoveWarning(tables, move)
    if (warning) {
      return <Tag label={t(`yearPlan.warnings.${warning}.tag`)} tone="warning" />
    }
    return (
      addsEvent && move === lastMove && <Tag label={t('yearPlan.shift.newDate')} tone="primary" />
    )
  }

  return (
    <ModalSheet
      footer={
        <>
          <ButtonAction
            label={t('yearPlan.shift.confirm', { count: moves.length })}
            onPress={() => onClose(moves)}
          />
          {lastMove && moves.length > 1 && (
            <ButtonAction
              label={t('yearPlan.shift.onlyThis', { date: formatDate(lastMove.date, 'monthDay') })}
              onPress={() => onClose(collapseMoves(moves))}
              variant="plain"
            />
          )}
        </>
      }
      onDismiss={onClose}
      title={t('yearPlan.shift.title')}>
      <AppText color="textMuted" variant="detail">
        {t('yearPlan.shift.message', { count: moves.length })}
      </AppText>
      {moves.map((move, index) => (
        <Row gap={12} key={move.target.id}>
          <TileDate caption="shortMonth" date={move.date} tone="teal" />
          <TextPair
            showsFullText
            title={titles[index] ?? move.source.title}
            trailing={renderTag(move)}
          />
        </Row>
      ))}
    </ModalSheet>
  )
}
