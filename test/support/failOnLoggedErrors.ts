import { takeLoggedErrors } from './services/logger'

afterEach(() => {
  const errors = takeLoggedErrors()
  if (errors.length > 0) {
    throw errors[0]
  }
})
