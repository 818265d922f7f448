import type { StartListening } from '../types'

export function addChatListeners(_startListening: StartListening): void {}
