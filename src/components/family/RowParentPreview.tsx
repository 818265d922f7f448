export default function RowParentPreview(): React.ReactElement | null {
  return null
}
