export default function Calendar(): React.ReactElement | null {
  return null
}
