export default function Library(): React.ReactElement | null {
  return null
}
