import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'

import type { DenYear } from '../../domain/progress/denYear'
import { listUncreditedRequirements } from '../../domain/progress/makeUps'
import { useAppDispatch } from '../../redux/hooks'
import { creditRequirements } from '../../redux/progress/progressThunks'
import { useToday } from '../hooks/useToday'
import BannerNotice from '../kit/BannerNotice'
import { listRequirementLabels } from '../preparation/requirementLabels'
import { useConfirm } from '../sheets/useConfirm'

type Props = { denYear: DenYear }

/** Offers to credit every scout with what the den finished before it had a roster. */
export default function BannerUncredited(props: Props): React.ReactElement | null {
  const { denYear } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const today = useToday()
  const requirements = listUncreditedRequirements(denYear)
  if (requirements.length === 0) {
    return null
  }

  async function confirmCredit(): Promise<void> {
    const labels = listRequirementLabels(requirements.map(({ id }) => id)).map(({ label }) => label)
    const isConfirmed = await confirm({
      confirmLabel: t('progress.adventure.creditDen'),
      icon: CircleCheck,
      message: [...labels, '', t('progress.adventure.finishMessage')].join('\n'),
      title: t('progress.uncredited.title'),
    })
    if (isConfirmed) {
      const scoutIds = denYear.scouts.map(({ scout }) => scout.id)
      dispatch(creditRequirements(scoutIds, requirements, today))
    }
  }

  return (
    <BannerNotice
      action={{ label: t('progress.uncredited.action'), onPress: confirmCredit }}
      icon={CircleCheck}
      message={t('progress.uncredited.message', { count: requirements.length })}
      tone="primary"
    />
  )
}
