import { useNavigation } from '@react-navigation/native'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import { useTranslation } from 'react-i18next'

import { getReadinessProgress, READINESS_GROUPS } from '../../domain/campouts/readiness'
import { buildUpdate } from '../../domain/records/changes'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import { toggleSelection } from '../forms/toggleSelection'
import CardRows from '../kit/CardRows'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import ScreenScroll from '../layout/ScreenScroll'
import CardChecklistProgress from './CardChecklistProgress'
import type { CampoutTabProps } from './types'

export default function TabReadiness(props: CampoutTabProps): React.ReactElement {
  const { campout, header } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const progress = getReadinessProgress(campout)

  function toggleCheck(checkId: string): void {
    const readinessChecks = toggleSelection(campout.readinessChecks, checkId)
    dispatch(saveChanges([buildUpdate('campout', campout, { readinessChecks })]))
  }

  return (
    <ScreenScroll>
      {header}
      <CardChecklistProgress
        fraction={progress.checkedCount / progress.totalCount}
        recordIds={[campout.id]}
        title={t('campouts.readiness.progress', progress)}
      />
      {READINESS_GROUPS.map(({ checkIds, id }) => (
        <Section key={id} title={t(`campouts.readiness.groups.${id}`)} variant="overline">
          <CardRows>
            {checkIds.map((checkId) => (
              <RowCheckbox
                detail={t(`campouts.readiness.checks.${checkId}.detail`)}
                isChecked={campout.readinessChecks.includes(checkId)}
                key={checkId}
                onChange={() => toggleCheck(checkId)}
                title={t(`campouts.readiness.checks.${checkId}.title`)}
              />
            ))}
          </CardRows>
        </Section>
      ))}
      <CardRows>
        <RowItem
          detail={t('campouts.readiness.rulesDetail')}
          leading={<TileIcon icon={ShieldPlus} tone="danger" />}
          onPress={() => navigation.navigate('SafetyDetail', { sectionId: 'camping' })}
          title={t('campouts.readiness.rules')}
        />
      </CardRows>
    </ScreenScroll>
  )
}
