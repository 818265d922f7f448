import { useTranslation } from 'react-i18next'

import { isPollOpen, listWinningOptions } from '../../domain/chat/polls'
import { joinDetails } from '../../domain/text'
import type { Poll } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import Column from '../kit/Column'
import ButtonHouseholdBallots from './ButtonHouseholdBallots'
import { formatPollClosing } from './formatPollClosing'
import { formatPollOptions } from './formatPollOptions'
import RowPollOption from './RowPollOption'
import SectionPollEvent from './SectionPollEvent'
import { useBallot } from './useBallot'

type Props = { poll: Poll }

export default function SectionPoll(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const isOffline = useAppSelector(selectIsOffline)
  const { errorMessage, poll, toggleOption } = useBallot(props.poll)
  const { ballotCount, kind, options, ownOptionIndexes, voteCounts } = poll
  const isOpen = isPollOpen(poll, today)
  const labels = formatPollOptions(poll)
  const winningOptions = isOpen ? [] : listWinningOptions(poll)

  function formatStatus(): string {
    if (!isOpen) {
      return t('announcements.poll.closed')
    }
    return isOffline ? t('announcements.poll.offline') : formatPollClosing(poll, today)
  }

  return (
    <Column gap={8}>
      {options.map((option, index) => (
        <RowPollOption
          ballotCount={ballotCount}
          isChecked={ownOptionIndexes.includes(index)}
          isDisabled={!isOpen || isOffline}
          isWinner={winningOptions.includes(option)}
          key={option}
          label={labels[index] ?? option}
          onPress={() => toggleOption(index)}
          voteCount={voteCounts[index] ?? 0}
        />
      ))}
      <BannerError message={errorMessage} />
      <AppText color="textMuted" variant="detail">
        {joinDetails(t('announcements.poll.ballotCount', { count: ballotCount }), formatStatus())}
      </AppText>
      {isOpen && <ButtonHouseholdBallots poll={poll} />}
      {kind === 'date' && <SectionPollEvent isOpen={isOpen} poll={props.poll} />}
    </Column>
  )
}
