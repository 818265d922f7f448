import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { useFormatChannelName } from '../chat/useFormatChannelName'
import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import type { DraftDestination } from './useDraftDestination'

type Props = { destination: DraftDestination }

export default function InputDestination(props: Props): React.ReactElement | null {
  const { channel, choices, setChannel } = props.destination
  const { t } = useTranslation()
  const formatChannelName = useFormatChannelName()
  return choices.length > 1 ? (
    <FormField label={t('drafts.post.destination')}>
      <ChipRow>
        {choices.map((choice) => {
          const channelIcon = choice?.kind === 'announcements' ? Megaphone : MessageCircle
          return (
            <Chip
              icon={choice ? channelIcon : Share}
              isSelected={choice === channel}
              key={choice?.id ?? 'share'}
              label={choice ? formatChannelName(choice) : t('drafts.post.otherApp')}
              onPress={() => setChannel(choice)}
            />
          )
        })}
      </ChipRow>
    </FormField>
  ) : null
}
