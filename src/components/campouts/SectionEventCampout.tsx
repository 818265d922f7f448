export default function SectionEventCampout(_props: {
  eventId: string
}): React.ReactElement | null {
  return null
}
