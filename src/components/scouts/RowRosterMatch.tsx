import ArrowRight from 'lucide-react-native/icons/arrow-right'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { RosterChoice, RosterMatch } from '../../domain/scouts/matchRoster'
import { formatScoutName } from '../../domain/scouts/names'
import { listImportedNames } from '../../domain/scouts/roster'
import { joinDetails } from '../../domain/text'
import { formatDen } from '../dens/denDisplay'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowActions } from '../sheets/useShowActions'

type Props = { choice: RosterChoice; match: RosterMatch; onChange: (choice: RosterChoice) => void }

/** An imported scout who may be on the roster or in the sheet already, or whose name is ambiguous. */
export default function RowRosterMatch(props: Props): React.ReactElement {
  const { choice, match, onChange } = props
  const { draft, scout, status } = match
  const { t } = useTranslation()
  const showActions = useShowActions()
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  const reason = status === 'new' ? (draft.ambiguity ?? 'singleName') : status
  const hasMenu = reason === 'otherDen' || reason === 'wordCount'
  const isOmitted = choice.action === 'omit'
  const isOpen = isOmitted || (reason === 'wordCount' && !choice.name)
  const values = {
    den: formatDen(draft.den),
    name: formatScoutName(choice.name ?? draft),
    rosterDen: formatDen(scout?.den),
    rosterName: scout && formatScoutName(scout),
  }
  const shownScout =
    status === 'existing' && scout && isOmitted ? scout : { ...draft, ...choice.name }

  function getDetail(): string {
    if (reason === 'wordCount' && isOmitted) {
      return t('scouts.import.decisions.omit')
    }
    return isOpen
      ? t(`scouts.import.reasons.${reason}`, values)
      : t(`scouts.import.decisions.${choice.action}`, values)
  }

  function getLinkLabel(): string {
    if (hasMenu) {
      return t(isOpen ? 'scouts.import.decisions.undecided' : 'scouts.import.change')
    }
    if (!isOmitted) {
      return t('common.undo')
    }
    return t(
      reason === 'singleName' || reason === 'extraLine'
        ? 'common.add'
        : 'scouts.import.differentScout',
    )
  }

  function showChoices(): void {
    const names = reason === 'wordCount' ? listImportedNames(draft) : [draft]
    showActions(t(scout ? 'scouts.import.question' : 'scouts.import.nameQuestion', values), [
      scout !== undefined && {
        icon: ArrowRight,
        label: t('scouts.import.sameScout', values),
        onPress: () => onChange({ action: 'move' }),
      },
      ...names.map(({ firstName, lastInitial }) => ({
        icon: UserPlus,
        label: scout
          ? t('scouts.import.differentScout')
          : formatScoutName({ firstName, lastInitial }),
        onPress: () => onChange({ action: 'add', name: { firstName, lastInitial } }),
      })),
      {
        icon: X,
        label: t('scouts.import.omit'),
        onPress: () => onChange({ action: 'omit' }),
        tone: 'neutral',
      },
    ])
  }

  const decidedIcon = choice.action === 'move' ? ArrowRight : UserPlus
  return (
    <RowItem
      detail={getDetail()}
      leading={
        !isNarrowScreen && (
          <TileIcon
            icon={isOpen ? CircleQuestionMark : decidedIcon}
            tone={isOpen ? 'warning' : 'success'}
          />
        )
      }
      onPress={hasMenu ? showChoices : () => onChange({ action: isOmitted ? 'add' : 'omit' })}
      title={joinDetails(formatScoutName(shownScout), shownScout.den && formatDen(shownScout.den))}
      trailing={
        <AppText
          color="primary"
          style={hasLargeText ? styles.stackedLink : styles.link}
          variant="control">
          {getLinkLabel()}
        </AppText>
      }
    />
  )
}

const styles = StyleSheet.create({ link: { maxWidth: '45%' }, stackedLink: { width: '100%' } })
