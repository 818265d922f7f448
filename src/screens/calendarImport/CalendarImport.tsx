export default function CalendarImport(): React.ReactElement | null {
  return null
}
