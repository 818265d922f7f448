import { Component } from 'react'

import type { Services } from '../../global/services/Services'
import { ServicesContext } from '../../global/services/ServicesContext'

export type FallbackProps = { onRetry: () => void }

type Props = { children: React.ReactNode; fallback: React.ComponentType<FallbackProps> }
type State = { hasError: boolean }

/** Replaces its children with `fallback` after a render error. Its ancestors stay mounted. */
export default class ErrorBoundary extends Component<Props, State> {
  static contextType = ServicesContext

  state: State = { hasError: false }

  static getDerivedStateFromError(): State {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    const { logger } = this.context as Services
    logger.logError('render', error)
  }

  render(): React.ReactNode {
    const { children, fallback: Fallback } = this.props
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    )
  }
}
