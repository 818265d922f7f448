import type { LucideIcon } from 'lucide-react-native'

import { useHasLargeText } from '../hooks/useHasLargeText'
import Card from './Card'
import Row from './Row'
import TextPair from './TextPair'
import TileIcon from './TileIcon'

type Props = { children?: React.ReactNode; icon: LucideIcon; message: string; title: string }

/** The card-sized form of StateMessage. Its children are the buttons that lead on. */
export default function CardPrompt(props: Props): React.ReactElement {
  const { children, icon, message, title } = props
  const hasLargeText = useHasLargeText()
  return (
    <Card>
      <Row gap={12}>
        {!hasLargeText && <TileIcon icon={icon} />}
        <TextPair detail={message} title={title} />
      </Row>
      {children ? <Row flexWrap>{children}</Row> : null}
    </Card>
  )
}
