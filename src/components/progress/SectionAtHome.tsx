import House from 'lucide-react-native/icons/house'
import { useTranslation } from 'react-i18next'

import type { AdventureRequirement } from '../../domain/progress/requirements'
import type { ScoutProgress } from '../../domain/progress/scoutProgress'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { formatRequirementName } from './progressDisplay'
import RowDenRequirement from './RowDenRequirement'
import { useSendHome } from './useSendHome'
import type { SetCredit } from './useSetCredit'

type Props = {
  onSetCredit: SetCredit
  requirements: readonly AdventureRequirement[]
  scouts: readonly ScoutProgress[]
}

export default function SectionAtHome(props: Props): React.ReactElement | null {
  const { onSetCredit, requirements, scouts } = props
  const { t } = useTranslation()
  const { sendAtHomeRequirements } = useSendHome()
  if (requirements.length === 0) {
    return null
  }
  return (
    <Section
      action={
        <ButtonLink
          label={t('progress.makeUps.tellFamilies')}
          onPress={() => sendAtHomeRequirements(requirements)}
        />
      }
      title={t('progress.makeUps.atHome')}>
      <CardRows>
        {requirements.map((requirement) => (
          <RowDenRequirement
            detail={formatRequirementName(requirement)}
            key={requirement.id}
            leading={<TileIcon icon={House} tone="warning" />}
            onSetCredit={onSetCredit}
            requirement={requirement}
            scouts={scouts}
          />
        ))}
      </CardRows>
    </Section>
  )
}
