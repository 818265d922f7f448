import Link from 'lucide-react-native/icons/link'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectProfileSuggestion } from '../../redux/households/householdSelectors'
import { selectLinkSuggestion } from '../../redux/members/memberSelectors'
import { linkSuggestionDismissed } from '../../redux/members/membersSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import { useMemberRequests } from '../members/useMemberRequests'
import { useHouseholdRequests } from './useHouseholdRequests'

type Props = { packId: string }
type Suggestion = { key: string; message: string; onAccept: () => void }

/** Asks a leader whether two families with one last name are the same. */
export default function CardLinkSuggestion(props: Props): React.ReactElement | null {
  const { packId } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { confirmLink } = useMemberRequests(packId)
  const { confirmLink: confirmHouseholdLink } = useHouseholdRequests(packId)
  const isOffline = useAppSelector(selectIsOffline)
  const memberSuggestion = useAppSelector((state) => selectLinkSuggestion(state, packId))
  const profileSuggestion = useAppSelector((state) => selectProfileSuggestion(state, packId))

  function describeSuggestion(): Suggestion | undefined {
    if (profileSuggestion) {
      const { household, key, member } = profileSuggestion
      const names = { familyName: household.profile.name, name: member.displayName }
      const onAccept = () => confirmHouseholdLink(household, member)
      return { key, message: t('households.suggestion', names), onAccept }
    }
    if (memberSuggestion) {
      const { key, member, relative } = memberSuggestion
      const names = { name: member.displayName, relativeName: relative.displayName }
      const onAccept = () => confirmLink(member, relative)
      return { key, message: t('members.suggestion.message', names), onAccept }
    }
    return undefined
  }

  const suggestion = describeSuggestion()
  if (!suggestion) {
    return null
  }
  const { key, message, onAccept } = suggestion
  return (
    <CardPrompt icon={Link} message={message} title={t('members.suggestion.title')}>
      <ButtonAction
        flexGrow
        isCompact
        isDisabled={isOffline}
        label={t('members.suggestion.accept')}
        onPress={onAccept}
        variant="tonal"
      />
      <ButtonAction
        flexGrow
        isCompact
        label={t('members.suggestion.dismiss')}
        onPress={() => dispatch(linkSuggestionDismissed(key))}
        variant="neutral"
      />
    </CardPrompt>
  )
}
