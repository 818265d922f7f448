import type { Printer } from '../../../src/global/services/Printer'

export function createTestPrinter(): Printer {
  return { Preview: () => null, async printDocument() {} }
}
