import { useTitleVariant } from '../hooks/useTitleVariant'
import AppText from '../kit/AppText'
import { preventValueBreaks } from '../kit/preventValueBreaks'

const TARGET_LINE_COUNT = 2

type Props = Omit<React.ComponentProps<typeof AppText>, 'children'> & { title: string }

/** The title of a ScreenHero. A longer title gets a smaller size, and is never truncated. */
export default function HeroTitle(props: Props): React.ReactElement {
  const { title, ...textProps } = props
  const variant = useTitleVariant(title, TARGET_LINE_COUNT)
  return (
    <AppText color="onHeader" role="heading" variant={variant} {...textProps}>
      {preventValueBreaks(title)}
    </AppText>
  )
}
