import type { paths } from '../../src/generated/api'

type Method = 'delete' | 'get' | 'patch' | 'post' | 'put'
type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : void
type BodyOf<Message> = Message extends { content: { 'application/octet-stream': unknown } }
  ? ArrayBuffer
  : JsonOf<Message>

type RequestOf<Operation> = Operation extends {
  parameters: { path?: infer Path; query?: infer Query }
  requestBody?: infer Body
}
  ? { body: BodyOf<NonNullable<Body>>; path: Path; query: NonNullable<Query>; token: string }
  : never

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never

export type Route = {
  method: Method
  pattern: RegExp
  /** The status of a response with a body. A response without one is 204. */
  status: number
  handleRequest: (request: never) => unknown
}

/** Declares one operation, with its request and response typed by the OpenAPI file. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handleRequest: (
    request: RequestOf<paths[Path][RouteMethod]>,
  ) => ResponseOf<paths[Path][RouteMethod]>,
  status = 200,
): Route {
  const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`)
  return { method, pattern, status, handleRequest }
}
