export default function CardRateItems(_props: { meetingId: string }): React.ReactElement | null {
  return null
}
