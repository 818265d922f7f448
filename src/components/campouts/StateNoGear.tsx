import { useTranslation } from 'react-i18next'

import { selectGearSources } from '../../redux/campouts/campoutSelectors'
import { useAppSelector } from '../../redux/hooks'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useGearActions } from './useGearActions'

type Props = { campoutId: string }

export default function StateNoGear(props: Props): React.ReactElement {
  const { campoutId } = props
  const { t } = useTranslation()
  const { addAction, copyAction, starterListActions } = useGearActions(campoutId)
  const canCopy = useAppSelector((state) => selectGearSources(state, campoutId).length > 0)
  const actions = [...starterListActions, ...(canCopy ? [copyAction] : []), addAction]
  return (
    <Section title={t('campouts.gear.emptyTitle')}>
      <AppText color="textMuted">{t('campouts.gear.emptyMessage')}</AppText>
      <CardRows>
        {actions.map(({ detail, icon, label, onPress, tone }) => (
          <RowItem
            detail={detail}
            key={label}
            leading={<TileIcon icon={icon} tone={tone} />}
            onPress={onPress}
            title={label}
            trailing={null}
          />
        ))}
      </CardRows>
    </Section>
  )
}
