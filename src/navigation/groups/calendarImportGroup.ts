import CalendarImport from '../../screens/calendarImport/CalendarImport'
import { useIsLeader } from '../roleConditions'

export const calendarImportGroup = { if: useIsLeader, screens: { CalendarImport } }
