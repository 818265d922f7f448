export default function ButtonMessageLeader(): React.ReactElement | null {
  return null
}
