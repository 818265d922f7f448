import { useTranslation } from 'react-i18next'

import type { Recipient } from '../../domain/awards/matchRecipients'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { formatDen } from '../dens/denDisplay'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'

const DECISION_KEYS = { new: 'add', omitted: 'omit', undecided: 'undecided' } as const

type Props = { onPress: () => void; recipient: Recipient }

/** An ambiguous scout of an award file, tagged with the user's choice. */
export default function RowRecipient(props: Props): React.ReactElement {
  const { awards, draft, match } = props.recipient
  const { t } = useTranslation()
  const decision = typeof match === 'object' ? 'matched' : DECISION_KEYS[match ?? 'undecided']
  return (
    <RowItem
      detail={awards.map(({ award }) => award).join(', ')}
      onPress={props.onPress}
      title={joinDetails(formatScoutName(draft), draft.den && formatDen(draft.den))}
      trailing={
        <Tag
          label={t(`scouts.import.decisions.${decision}`)}
          tone={match ? 'primary' : 'warning'}
        />
      }
    />
  )
}
