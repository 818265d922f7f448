import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'

import type { ApiConnection } from '../../dev/fakeApi/createFakeApi'

/** Wraps the connection's adapter, so that a test can list requests and replace their handling. */
export function interceptRequests(connection: ApiConnection) {
  const forwardRequest = axios.getAdapter(connection.httpAdapter)
  const interceptor = {
    forwardRequest,
    handleRequest: forwardRequest,
    requestedUrls: [] as string[],
  }
  const httpAdapter: AxiosAdapter = (config) => {
    interceptor.requestedUrls.push(config.url!)
    return interceptor.handleRequest(config)
  }
  return { httpAdapter, interceptor }
}

/** Fails a request. The default body is a proxy's, not the API's JSON. */
export function rejectWithStatus(
  config: InternalAxiosRequestConfig,
  status: number,
  overrides?: Partial<AxiosResponse>,
) {
  const response = { config, data: '<html>', headers: {}, status, statusText: '', ...overrides }
  return Promise.reject(new AxiosError(`Status ${status}.`, undefined, config, {}, response))
}

export function rejectWithTimeout(config: InternalAxiosRequestConfig) {
  return Promise.reject(new AxiosError('Timed out.', AxiosError.ETIMEDOUT, config))
}
