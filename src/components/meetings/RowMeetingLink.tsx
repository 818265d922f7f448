import ChevronRight from 'lucide-react-native/icons/chevron-right'

import type { LocalDate } from '../../domain/time/localTime'
import type { Tone } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'

type Props = { date: LocalDate; detail: string; onPress: () => void; title: string; tone?: Tone }

/** The pressable first row of a meeting's card. Large text takes the chevron's width. */
export default function RowMeetingLink(props: Props): React.ReactElement {
  const { date, detail, onPress, title, tone } = props
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()
  return (
    <TouchArea onPress={onPress}>
      <Row gap={12}>
        <TileDate date={date} tone={tone} />
        <TextPair detail={detail} title={title} />
        {!hasLargeText && <ChevronRight color={colors.textMuted} size={20} />}
      </Row>
    </TouchArea>
  )
}
