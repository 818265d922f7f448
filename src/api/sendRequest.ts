import type { AxiosRequestConfig } from 'axios'

import type { paths } from '../generated/api'
import { RESPONSE_SCHEMAS } from '../generated/responseEnums'
import { applyEnumFallbacks } from './enumFallbacks'
import type { HttpClient } from './httpClient'

type Method = 'delete' | 'get' | 'patch' | 'post' | 'put'

/** The OpenAPI paths that define `RequestMethod`. */
type PathWith<RequestMethod extends Method> = {
  [Path in keyof paths]: paths[Path][RequestMethod] extends undefined ? never : Path
}[keyof paths]

type JsonContent<Body> = { content: { 'application/json': Body } }

type RequestBody<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: JsonContent<infer Body> }
    ? { body: Body }
    : { body: ArrayBuffer }

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> }
}
  ? Body
  : void

type RequestParameters<Operation> = Operation extends { parameters: infer Groups }
  ? Omit<Groups, 'cookie' | 'header'>
  : never

type AxiosOptions = Pick<AxiosRequestConfig, 'headers' | 'signal' | 'timeout'>
type UntypedOptions = AxiosOptions & {
  body?: unknown
  path?: Record<string, number | string>
  query?: object
}

const SCHEMAS_BY_OPERATION: Record<string, string> = RESPONSE_SCHEMAS

/** Sends an operation of server/openapi.yaml, which types its parameters, body and response. */
export async function sendRequest<
  RequestMethod extends Method,
  Path extends PathWith<RequestMethod>,
>(
  http: HttpClient,
  method: RequestMethod,
  pathTemplate: Path,
  options: AxiosOptions &
    RequestBody<paths[Path][RequestMethod]> &
    RequestParameters<paths[Path][RequestMethod]>,
): Promise<ResponseBody<paths[Path][RequestMethod]>> {
  const config = buildConfig(pathTemplate, options as UntypedOptions)
  const { data } = await http.request({ ...config, method })
  applyEnumFallbacks(data, SCHEMAS_BY_OPERATION[`${method} ${pathTemplate}`])
  return data
}

/** Sends a conditional GET. Resolves to null if the resource still matches `etag`. */
export async function getIfModified<Path extends PathWith<'get'>>(
  http: HttpClient,
  pathTemplate: Path,
  options: RequestParameters<paths[Path]['get']>,
  etag: string | undefined,
): Promise<{ body: ResponseBody<paths[Path]['get']>; etag: string } | null> {
  const response = await http.request({
    ...buildConfig(pathTemplate, options as UntypedOptions),
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  })
  applyEnumFallbacks(response.data, SCHEMAS_BY_OPERATION[`get ${pathTemplate}`])
  return response.status === 304
    ? null
    : { body: response.data, etag: String(response.headers.etag) }
}

function buildConfig(pathTemplate: string, options: UntypedOptions): AxiosRequestConfig {
  const { body, path = {}, query, ...axiosOptions } = options
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  )
  // `indexes: null` repeats the key of an array parameter, as Django expects.
  return { ...axiosOptions, data: body, params: query, paramsSerializer: { indexes: null }, url }
}
