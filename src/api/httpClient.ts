import axios, { AxiosError, type AxiosInstance } from 'axios'

import type { Error as ErrorBody } from '../generated/api'
import type { Services } from '../global/services/Services'
import { ApiError } from './ApiError'
import { API_VERSION_HEADERS } from './apiVersion'
import { calculateRetryDelayMs } from './backoff'

declare module 'axios' {
  interface AxiosRequestConfig {
    busyRetryCount?: number
  }
}

export type HttpClient = AxiosInstance

type Options = {
  adapter: Services['httpAdapter']
  baseUrl: string
  getToken: () => Promise<string | null>
  /** Called after each request, with its error or with null on success. */
  onSettled?: (error: ApiError | null) => void
}

export const REQUEST_TIMEOUT_MS = 15_000
const MAX_BUSY_RETRY_COUNT = 2

/** Creates the API's axios instance, which sends the bearer token and rejects with ApiError. */
export function createHttpClient({ adapter, baseUrl, getToken, onSettled }: Options): HttpClient {
  const client = axios.create({
    adapter,
    // The bearer token must never reach another host.
    allowAbsoluteUrls: false,
    baseURL: baseUrl,
    headers: API_VERSION_HEADERS,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  })
  client.interceptors.request.use(async (config) => {
    const token = await getToken()
    if (token) {
      // axios leaves a header that a request set to false unset.
      config.headers.set('Authorization', `Bearer ${token}`)
    }
    return config
  })
  client.interceptors.response.use(
    (response) => {
      onSettled?.(null)
      return response
    },
    async (error: unknown) => {
      if (!axios.isAxiosError<ErrorBody>(error) || error.code === AxiosError.ERR_CANCELED) {
        throw error
      }
      const apiError = convertToApiError(error)
      const { busyRetryCount = 0 } = error.config ?? {}
      // The server rolled a busy request back, so even a write is safe to repeat.
      if (apiError.code === 'server_busy' && busyRetryCount < MAX_BUSY_RETRY_COUNT) {
        await new Promise<void>((resolve) =>
          setTimeout(resolve, calculateRetryDelayMs(apiError, 0)),
        )
        if (wasSentWith(error, await getToken())) {
          return client.request({ ...error.config, busyRetryCount: busyRetryCount + 1 })
        }
      }
      // A late 401 for a replaced token says nothing about the current session.
      if (apiError.status !== 401 || wasSentWith(error, await getToken())) {
        onSettled?.(apiError)
      }
      throw apiError
    },
  )
  return client
}

function wasSentWith({ config }: AxiosError, token: string | null): boolean {
  return config?.headers.get('Authorization') === (token ? `Bearer ${token}` : undefined)
}

function convertToApiError({ code, message, response }: AxiosError<ErrorBody | null>): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message)
  }
  const { data, headers, status } = response
  return new ApiError(data?.code ?? 'server_error', data?.message ?? message, status, {
    blockedWord: data?.code === 'word_blocked' ? String(data.fields?.word) : undefined,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  })
}
