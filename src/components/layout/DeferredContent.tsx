import { startTransition, useEffect, useState } from 'react'

type Props = { children: React.ReactNode }

/**
 * Mounts `children` after its parent, in a render that yields to input. To avoid a visible layout
 * shift, use it only at the end of scrolling content or in a view of a fixed size.
 */
export default function DeferredContent(props: Props): React.ReactNode {
  // useDeferredValue would mount a nested DeferredContent together with its ancestor.
  const [isMounted, setIsMounted] = useState(false)
  useEffect(() => startTransition(() => setIsMounted(true)), [])
  return isMounted && props.children
}
