export default function ButtonRemindFamilies(_props: {
  eventId: string
  householdCount: number
}): React.ReactElement | null {
  return null
}
