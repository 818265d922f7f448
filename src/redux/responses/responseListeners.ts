import type { StartListening } from '../types'

export function addResponseListeners(_startListening: StartListening): void {}
