import CalendarImport from '../../screens/calendarImport/CalendarImport'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const calendarImportGroup = {
  if: useCanPlan,
  screens: { CalendarImport: deferScreen(() => CalendarImport) },
}
