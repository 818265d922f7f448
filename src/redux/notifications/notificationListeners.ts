import type { StartListening } from '../types'

export function addNotificationListeners(_startListening: StartListening): void {}
