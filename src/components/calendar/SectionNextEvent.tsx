export default function SectionNextEvent(): React.ReactElement | null {
  return null
}
