export type Printer = Record<string, never>
