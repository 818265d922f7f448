export default function RowChat(): React.ReactElement | null {
  return null
}
