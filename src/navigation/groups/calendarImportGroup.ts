import CalendarImport from '../../screens/calendarImport/CalendarImport'
import { useCanPlan } from '../roleConditions'

export const calendarImportGroup = { if: useCanPlan, screens: { CalendarImport } }
