// This entry point has no zone data of its own.
import moment from 'moment-timezone/moment-timezone'

import ianaZones from '../../generated/ianaZones.json'

moment.tz.load(ianaZones)

export { moment }
