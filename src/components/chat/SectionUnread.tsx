export default function SectionUnread(): React.ReactElement | null {
  return null
}
