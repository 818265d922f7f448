import { useEffect, useEffectEvent, useState } from 'react'

/**
 * Returns `getValue(now)`, polled every `intervalMs`. The component renders only when the value
 * changes, so it must be a primitive.
 */
export function useClockValue<Value extends boolean | number | string | undefined>(
  getValue: (now: number) => Value,
  intervalMs: number,
): Value {
  const [, setChangedAt] = useState(0)
  const value = getValue(Date.now())
  const renderIfChanged = useEffectEvent(() => {
    if (getValue(Date.now()) !== value) {
      setChangedAt(Date.now())
    }
  })
  useEffect(() => {
    const timer = setInterval(renderIfChanged, intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return value
}
