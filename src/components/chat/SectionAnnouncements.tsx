export default function SectionAnnouncements(): React.ReactElement | null {
  return null
}
