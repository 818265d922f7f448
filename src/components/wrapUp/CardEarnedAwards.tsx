import Award from 'lucide-react-native/icons/award'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { groupByAdventure } from '../../domain/progress/completions'
import { formatScoutName } from '../../domain/scouts/names'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { useChooseHandOut } from '../progress/useChooseHandOut'
import type { WrapUpForm } from './useWrapUp'

type Props = { form: WrapUpForm; meeting: ResolvedMeeting }

/** The awards that the wrap-up earns, and when they are handed out. */
export default function CardEarnedAwards(props: Props): React.ReactElement | null {
  const { form, meeting } = props
  const { awardTarget, preview, setAwardTarget } = form
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const { colors } = useAppTheme()
  const chooseHandOut = useChooseHandOut()
  if (preview.dueAwards.length === 0) {
    return null
  }

  function formatTarget(): string {
    if (!awardTarget) {
      return t('progress.awards.laterDetail')
    }
    return awardTarget.isGiven
      ? t('progress.awards.now')
      : t('progress.awards.handOutAt', { title: awardTarget.meeting.title })
  }

  return (
    <Card
      onPress={() =>
        chooseHandOut({
          entries: preview.dueAwards,
          heldMeeting: meeting,
          onChoose: setAwardTarget,
        })
      }
      style={{ backgroundColor: colors.purpleTint }}>
      <Row gap={12}>
        <Award color={colors.purple} size={24} />
        <Column aria-live="polite" flexGrow gap={1}>
          {groupByAdventure(preview.dueAwards).map(({ adventure, entries }) => (
            <AppText color="purple" key={adventure.id} variant="itemTitle">
              {t('progress.awards.earned', {
                award: adventure.name,
                count: entries.length,
                name: entries[0] && formatScoutName(entries[0].scout),
              })}
            </AppText>
          ))}
          <AppText color="purple" variant="detail">
            {formatTarget()}
          </AppText>
        </Column>
        {hasLargeText ? (
          <ChevronRight color={colors.purple} size={20} />
        ) : (
          <AppText color="purple" variant="itemTitle">
            {t('progress.awards.change')}
          </AppText>
        )}
      </Row>
    </Card>
  )
}
