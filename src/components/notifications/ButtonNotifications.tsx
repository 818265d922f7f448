export default function ButtonNotifications(): React.ReactElement | null {
  return null
}
