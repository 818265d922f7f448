import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import {
  getRosterChoice,
  type RosterChoice,
  type RosterChoices,
  type RosterMatch,
} from '../../domain/scouts/matchRoster'
import ButtonLink from '../kit/ButtonLink'
import ListGrouped from '../kit/ListGrouped'
import RowNewScout from './RowNewScout'
import RowRosterMatch from './RowRosterMatch'

const GROUP_KEYS = ['check', 'new', 'existing'] as const
// With more, the sheet is a re-import, and its known scouts are listed last.
const MAX_EXISTING_TO_CHECK = 3

type Props = {
  choices: RosterChoices
  header: React.ReactElement
  matches: readonly RosterMatch[]
  onChange: (choices: RosterChoices) => void
}

export default function ListRosterMatches(props: Props): React.ReactElement {
  const { choices, header, matches, onChange } = props
  const { t } = useTranslation()
  const existingCount = matches.filter(({ status }) => status === 'existing').length
  const movableMatches = matches.filter(({ status }) => status === 'otherDen')

  function getGroupKey({ draft, status }: RosterMatch): (typeof GROUP_KEYS)[number] {
    if (status === 'new' && !draft.ambiguity) {
      return 'new'
    }
    return status === 'existing' && existingCount > MAX_EXISTING_TO_CHECK ? 'existing' : 'check'
  }

  function setChoice(targets: RosterMatch[], choice: RosterChoice): void {
    onChange(new Map([...choices, ...targets.map((match) => [match, choice] as const)]))
  }

  function renderRow(match: RosterMatch): React.ReactElement {
    const choice = getRosterChoice(match, choices)
    return getGroupKey(match) === 'new' ? (
      <RowNewScout
        draft={match.draft}
        isChecked={choice.action === 'add'}
        onChange={(isChecked) => setChoice([match], { action: isChecked ? 'add' : 'omit' })}
      />
    ) : (
      <RowRosterMatch
        choice={choice}
        match={match}
        onChange={(newChoice) => setChoice([match], newChoice)}
      />
    )
  }

  const matchesByGroup = groupBy(matches, getGroupKey)
  const groups = GROUP_KEYS.map((key) => {
    const data = matchesByGroup.get(key) ?? []
    const action = key === 'check' && movableMatches.length > 1 && (
      <ButtonLink
        label={t('scouts.import.moveAll')}
        onPress={() => setChoice(movableMatches, { action: 'move' })}
      />
    )
    return { action, data, key, title: t(`scouts.import.groups.${key}`, { total: data.length }) }
  })
  return <ListGrouped ListHeaderComponent={header} groups={groups} renderRow={renderRow} />
}
