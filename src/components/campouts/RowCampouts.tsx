export default function RowCampouts(): React.ReactElement | null {
  return null
}
