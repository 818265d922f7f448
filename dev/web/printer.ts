import type { Printer } from '../../src/global/services/Printer'

export const printer: Printer = {}
