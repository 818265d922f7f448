export default function ButtonChat(): React.ReactElement | null {
  return null
}
