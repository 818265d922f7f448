export default function RowNotificationSettings(): React.ReactElement | null {
  return null
}
