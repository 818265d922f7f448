export default function RowJoinPoster(): React.ReactElement | null {
  return null
}
