import type { Printer } from '../global/services/Printer'

export const printer: Printer = {}
