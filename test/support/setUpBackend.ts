import { startTemporaryBackend } from '../../dev/stack/startTemporaryBackend'

/** Playwright's global setup. Workers read the addresses from the environment. */
export default async function setUpBackend() {
  const { apiUrl, databaseName, issuerUrl, stopBackend } = await startTemporaryBackend()
  Object.assign(process.env, {
    API_URL: apiUrl,
    ISSUER_URL: issuerUrl,
    TEST_DATABASE_NAME: databaseName,
  })
  return stopBackend
}
