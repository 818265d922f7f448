import { i18n } from './i18n'

test('no translation needs an Intl constructor that Hermes lacks', () => {
  const resourcesJson = JSON.stringify(i18n.options.resources)

  expect(resourcesJson.match(/\w+_ordinal_\w+|\{\{\w+, *(list|relativetime)\b/g)).toBeNull()
})
