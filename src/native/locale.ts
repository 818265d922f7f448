import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize'

import { findSupportedLanguage } from '../domain/languages/languages'
import type { Services } from '../global/services/Services'

export const locale: Services['locale'] = {
  getLanguage: () => findSupportedLanguage(getLocales().map(({ languageTag }) => languageTag)),
  getTimeZone,
  uses24HourClock,
}
