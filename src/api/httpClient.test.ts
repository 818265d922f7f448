import { AxiosError } from 'axios'

import { createHttpClient } from './httpClient'

test.each([
  ['the current token', 'old', 1],
  ['a replaced token', 'new', 0],
])('a 401 for %s is reported only if current', async (_name, laterToken, expectedCount) => {
  const onSettled = jest.fn()
  const http = createHttpClient({
    adapter: (config) => Promise.reject(new AxiosError('', '', config, null, { status: 401 })),
    getToken: jest.fn().mockResolvedValueOnce('old').mockResolvedValue(laterToken),
    onSettled,
  })

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 })

  expect(onSettled).toHaveBeenCalledTimes(expectedCount)
})
