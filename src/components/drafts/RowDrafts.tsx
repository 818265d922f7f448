export default function RowDrafts(): React.ReactElement | null {
  return null
}
