import { createContext } from 'react'

export type StatusBannerProps = { isFullWidth?: boolean; offlineMessage?: string }

/** The banner below every header. The navigator provides it, because it depends on features. */
export const StatusBannerContext = createContext<React.ComponentType<StatusBannerProps>>(() => null)
