import type { ColorName } from '../../global/theme/colors'
import AppText from './AppText'
import Column from './Column'

type Props = { detail?: string; title: string; titleColor?: ColorName }

/** The title and detail line of a row or card. */
export default function TextPair(props: Props): React.ReactElement {
  const { detail, title, titleColor } = props
  return (
    <Column gap={1} grows>
      <AppText color={titleColor} numberOfLines={3} variant="itemTitle">
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText color="textMuted" numberOfLines={3} variant="detail">
          {detail}
        </AppText>
      )}
    </Column>
  )
}
