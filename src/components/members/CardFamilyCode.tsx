import Share from 'lucide-react-native/icons/share'

import { formatInviteCode } from '../../domain/packs/inviteCode'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'

type Props = {
  code: string
  label: string
  message: string
  onShare: () => void
  shareLabel: string
}

export default function CardFamilyCode(props: Props): React.ReactElement {
  const { code, label, message, onShare, shareLabel } = props
  return (
    <Card>
      <Column gap={2}>
        <AppText color="textMuted" variant="overline">
          {label}
        </AppText>
        <AppText selectable variant="headline">
          {formatInviteCode(code)}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {message}
        </AppText>
      </Column>
      <ButtonAction icon={Share} isCompact label={shareLabel} onPress={onShare} variant="tonal" />
    </Card>
  )
}
