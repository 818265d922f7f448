import Link from 'lucide-react-native/icons/link'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectLinkSuggestion } from '../../redux/members/memberSelectors'
import { linkSuggestionDismissed } from '../../redux/members/membersSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import { useMemberRequests } from './useMemberRequests'

type Props = { packId: string }

/** Asks a leader whether two unlinked adults with one last name are a family. */
export default function CardLinkSuggestion(props: Props): React.ReactElement | null {
  const { packId } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { confirmLink } = useMemberRequests(packId)
  const isOffline = useAppSelector(selectIsOffline)
  const suggestion = useAppSelector((state) => selectLinkSuggestion(state, packId))
  if (!suggestion) {
    return null
  }
  const { key, member, relative } = suggestion
  return (
    <CardPrompt
      icon={Link}
      message={t('members.suggestion.message', {
        name: member.displayName,
        relativeName: relative.displayName,
      })}
      title={t('members.suggestion.title')}>
      <ButtonAction
        flexGrow
        isCompact
        isDisabled={isOffline}
        label={t('members.suggestion.accept')}
        onPress={() => confirmLink(member, relative)}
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
