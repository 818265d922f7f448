import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios'

import { ApiError } from '../../src/api/ApiError'
import type { Route } from './defineRoute'
import { rejectRequest } from './FakeBackend'

export function createFakeAdapter(routes: readonly Route[]): AxiosAdapter {
  return async (config) => {
    const { body, status } = handleRequest(routes, config)
    const response = { config, data: JSON.stringify(body), headers: {}, status, statusText: '' }
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response)
    }
    return response
  }
}

function handleRequest(
  routes: readonly Route[],
  { data, headers, method, params = {}, url = '' }: InternalAxiosRequestConfig,
): { body: unknown; status: number } {
  try {
    const route =
      routes.find((entry) => entry.method === method && entry.pattern.test(url)) ??
      rejectRequest(404, 'not_found')
    const request = {
      body: typeof data === 'string' ? JSON.parse(data) : data,
      path: route.pattern.exec(url)?.groups,
      query: params,
      token: String(headers.get('Authorization')).replace('Bearer ', ''),
    }
    const body = route.handleRequest(request as never)
    return { body, status: body === undefined ? 204 : route.status }
  } catch (error) {
    if (error instanceof ApiError && error.status) {
      return { body: { code: error.code, message: error.message }, status: error.status }
    }
    throw error
  }
}
