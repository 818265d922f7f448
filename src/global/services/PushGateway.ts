export type PushGateway = Record<string, never>
