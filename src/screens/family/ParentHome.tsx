import FamilyHome from '../../components/family/FamilyHome'
import ButtonNotifications from '../../components/notifications/ButtonNotifications'
import ButtonSafety from '../../components/safety/ButtonSafety'

export default function ParentHome(): React.ReactElement {
  const actions = (
    <>
      <ButtonSafety />
      <ButtonNotifications />
    </>
  )
  return <FamilyHome actions={actions} />
}
