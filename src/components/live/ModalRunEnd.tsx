import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { estimateEnd, findEndError } from '../../domain/live/ending'
import type { MeetingRun } from '../../generated/api'
import ButtonAction from '../kit/ButtonAction'
import ModalPrompt from '../sheets/ModalPrompt'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputTimestamp from './InputTimestamp'

/** The result is the end in epoch milliseconds. */
type Props = { onClose: CloseSheet<number>; run: MeetingRun }

/** Asks when a meeting ended whose timer was left running. */
export default function ModalRunEnd(props: Props): React.ReactElement {
  const { onClose, run } = props
  const { t } = useTranslation()
  const [endedAt, setEndedAt] = useState(() => new Date(estimateEnd(run)).toISOString())
  const error = findEndError({ endedAt, startedAt: run.startedAt }, Date.now())

  return (
    <ModalPrompt
      footer={
        <>
          <ButtonAction
            isDisabled={error !== undefined}
            label={t('live.finishNow')}
            onPress={() => onClose(Date.parse(endedAt))}
          />
          <ButtonAction label={t('live.overdue.cancel')} onPress={onClose} variant="plain" />
        </>
      }
      icon={AlarmClock}
      message={t('live.overdue.message')}
      onDismiss={onClose}
      title={t('live.overdue.title')}
      tone="warning">
      <InputTimestamp
        dateLabel={t('live.times.endDate')}
        error={error && t(`live.times.${error}`)}
        onChange={setEndedAt}
        timeLabel={t('live.times.endTime')}
        value={endedAt}
      />
    </ModalPrompt>
  )
}
