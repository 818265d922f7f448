import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import { isOnRoster } from '../../domain/progress/attendance'
import type { LocalDate } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import ButtonIcon from '../kit/ButtonIcon'
import { usePickScout } from '../scouts/usePickScout'
import type { WrapUpForm } from './useWrapUp'

type Props = { date: LocalDate; form: WrapUpForm }

/** Adds a scout of another den, or a late joiner, to those who came. */
export default function ButtonAddVisitor(props: Props): React.ReactElement | null {
  const { date, form } = props
  const { absentScoutIds, expectedScoutIds } = form.values
  const { t } = useTranslation()
  const pickScout = usePickScout()
  const otherScouts = useAppSelector((state) => selectRoster(state, date)).filter(
    (scout) => !expectedScoutIds.includes(scout.id) && isOnRoster(scout, date),
  )

  async function addVisitor(): Promise<void> {
    const scout = await pickScout(t('progress.wrapUp.visitorTitle'), otherScouts)
    if (scout) {
      form.setValues({
        absentScoutIds: absentScoutIds.filter((id) => id !== scout.id),
        expectedScoutIds: [...expectedScoutIds, scout.id],
      })
    }
  }

  return otherScouts.length > 0 ? (
    <ButtonIcon icon={UserPlus} label={t('progress.wrapUp.addVisitor')} onPress={addVisitor} />
  ) : null
}
