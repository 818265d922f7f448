import { useState } from 'react'

import type { DraftKind } from '../../domain/drafts/draftTemplates'
import type { Channel } from '../../generated/api'
import { selectAnnouncementsChannel, selectOpenDenChannels } from '../../redux/chat/chatSelectors'
import { useShallowSelector } from '../../redux/hooks'

export type DraftDestination = {
  /** Null for another app. */
  channel: Channel | null
  /** Starts with the default. */
  choices: (Channel | null)[]
  setChannel: (channel: Channel | null) => void
}

/** A draft for one den defaults to that den's chat. A welcome is for a family that has not joined. */
export function useDraftDestination(kind: DraftKind, denIds: readonly string[]): DraftDestination {
  const [chosenId, setChosenId] = useState<string | null>()
  const channels = useShallowSelector((state) =>
    [selectAnnouncementsChannel(state) ?? [], selectOpenDenChannels(state)]
      .flat()
      .filter(({ postingRestriction }) => !postingRestriction),
  )
  const ownDenChannels = channels.filter(({ denId }) => denIds.length === 1 && denId === denIds[0])
  const announcements = channels.filter((channel) => channel.kind === 'announcements')
  const preferredChoices = kind === 'welcome' ? [] : [...ownDenChannels, ...announcements]
  const choices = [...new Set([...preferredChoices, null, ...channels])]
  const channel = chosenId === undefined ? choices[0] : channels.find(({ id }) => id === chosenId)
  return {
    channel: channel ?? null,
    choices,
    setChannel: (choice) => setChosenId(choice?.id ?? null),
  }
}
