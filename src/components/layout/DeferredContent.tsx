import { useDeferredValue } from 'react'

type Props = { children: React.ReactNode }

/**
 * Mounts `children` after the screen's first frame, in a render that yields to input. To avoid a
 * visible layout shift, use it only at the end of scrolling content or in a view of a fixed size.
 */
export default function DeferredContent(props: Props): React.ReactNode {
  const isMounted = useDeferredValue(true, false)
  return isMounted && props.children
}
