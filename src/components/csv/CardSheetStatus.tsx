import type { LucideIcon } from 'lucide-react-native'

import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TileIcon from '../kit/TileIcon'

type Props = {
  icon: LucideIcon
  message: string
  title: string
  tone: 'danger' | 'success' | 'warning'
}

export default function CardSheetStatus(props: Props): React.ReactElement {
  const { icon, message, title, tone } = props
  return (
    <Card isRaised>
      <Row aria-live="polite" gap={12}>
        <TileIcon icon={icon} tone={tone} />
        <Column flexGrow gap={1}>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText color="textMuted" variant="detail">
            {message}
          </AppText>
        </Column>
      </Row>
    </Card>
  )
}
