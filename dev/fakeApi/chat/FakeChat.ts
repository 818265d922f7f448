import { ApiError } from '../../../src/api/ApiError'
import type { ClientEvent } from '../../../src/api/socketEvents'
import type {
  Channel,
  ChatUser,
  Message,
  MessageInputRequest,
  NotificationLevel,
  Poll,
  User,
} from '../../../src/generated/api'
import { type FakeBackend, type FakeMember, type FakeSocket, rejectRequest } from '../FakeBackend'
import { createFakeNotifications } from '../fakeNotifications'
import { FakeDenAccess, getDenRestriction } from './FakeDenAccess'

const NOTIFICATION_KINDS = {
  announcements: 'announcement',
  den: 'group_message',
  direct: 'direct_message',
  group: 'group_message',
} as const

type ChannelFields = Pick<Channel, 'id' | 'kind' | 'packId'> & { denId?: string; userIds: string[] }

export type FakePoll = Omit<
  Poll,
  'ballotCount' | 'ownOptionIndexes' | 'unregisteredBallots' | 'voteCounts'
> & {
  packId: string
  /** The option indexes of each household. */
  ballots: Map<string, number[]>
}

export type FakeChannel = ChannelFields & {
  name: string
  revision: number
  messages: Message[]
  readSequences: Map<User, number>
  notificationLevels: Map<User, NotificationLevel>
}

/** The chat state and access rules that the fake's routes and sockets share. */
export class FakeChat {
  readonly channels = new Map<string, FakeChannel>()
  /** Each entry is "<blocking user id>/<blocked user id>". */
  readonly blocks = new Set<string>()
  readonly pinnedMessageIds = new Set<string>()
  readonly pollsByMessageId = new Map<string, FakePoll>()
  readonly denAccess: FakeDenAccess
  private readonly backend: FakeBackend

  constructor(backend: FakeBackend) {
    this.backend = backend
    this.denAccess = new FakeDenAccess(backend)
  }

  addChannelIfMissing(fields: ChannelFields): FakeChannel {
    const channel = this.channels.get(fields.id) ?? {
      ...fields,
      name: '',
      revision: 0,
      messages: [],
      readSequences: new Map(),
      notificationLevels: new Map(),
    }
    this.channels.set(channel.id, channel)
    return channel
  }

  listChannels(token: string): FakeChannel[] {
    const user = this.backend.getAdult(token)
    return [...this.channels.values()].filter((channel) => this.listUsers(channel).includes(user))
  }

  getChannel(token: string, channelId: string): FakeChannel {
    return (
      this.listChannels(token).find(({ id }) => id === channelId) ?? rejectRequest(404, 'not_found')
    )
  }

  getMessage(token: string, messageId: string): Message {
    const messages = this.listChannels(token).flatMap((channel) => channel.messages)
    return messages.find(({ id }) => id === messageId) ?? rejectRequest(404, 'not_found')
  }

  isLeaderlessGroup(channel: FakeChannel): boolean {
    return (
      channel.kind === 'group' && this.listMembers(channel).every(({ role }) => role === 'parent')
    )
  }

  listMembers({ denId, kind, packId, userIds }: FakeChannel): FakeMember[] {
    if (denId) {
      return this.denAccess.listMembers(packId, denId)
    }
    return this.backend
      .listMembers(packId)
      .filter(({ user }) => kind === 'announcements' || userIds.includes(user.id))
  }

  publishUpdate(channel: FakeChannel): void {
    const payload = { channelId: channel.id, packId: channel.packId }
    this.backend.publishEvent(this.listUsers(channel), { event: 'channel:update', payload })
  }

  getPostingRestriction(channel: FakeChannel, member: FakeMember): Channel['postingRestriction'] {
    if (member.mutedAt) {
      return 'member_muted'
    }
    if (channel.denId) {
      return getDenRestriction(member.pack, channel.denId)
    }
    if (this.isLeaderlessGroup(channel)) {
      return 'group_leaderless'
    }
    if (channel.kind !== 'direct') {
      return channel.kind === 'announcements' && member.role === 'parent' ? 'leader_required' : null
    }
    const peer = this.listMembers(channel).find((other) => other !== member)
    if (!peer) {
      return 'recipient_left'
    }
    if (member.role === 'parent' && peer.role === 'parent') {
      return 'channel_read_only'
    }
    return this.blocks.has(`${member.user.id}/${peer.user.id}`) ? 'recipient_blocked' : null
  }

  receiveFrame({ token, user }: FakeSocket, frame: string): void {
    const { payload: input }: ClientEvent = JSON.parse(frame)
    try {
      this.sendMessage(token, input)
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error
      }
      const payload = { code: error.code, message: error.message, messageId: input.id }
      this.backend.publishEvent([user], { event: 'error', payload })
    }
  }

  sendMessage(token: string, { eventId, isPinned, poll, ...input }: MessageInputRequest): Message {
    const channel = this.getChannel(token, input.channelId)
    const member = this.backend.getMember(token, channel.packId)
    const storedMessage = channel.messages.find(({ id }) => id === input.id)
    if (storedMessage) {
      this.backend.publishEvent([member.user], { event: 'message:new', payload: storedMessage })
      return storedMessage
    }
    const restriction = this.getPostingRestriction(channel, member)
    if (restriction) {
      rejectRequest(403, restriction)
    }
    channel.revision += 1
    const payload = {
      ...input,
      eventId: eventId ?? null,
      sender: serializeChatUser(member.user),
      senderRole: member.role,
      sequence: channel.revision,
      revision: channel.revision,
      sentAt: new Date().toISOString(),
    }
    channel.messages.push(payload)
    this.backend.publishEvent(this.listUsers(channel), { event: 'message:new', payload })
    const { packId } = channel
    if (poll) {
      const fields = { messageId: input.id, packId, isClosedEarly: false, ballots: new Map() }
      this.pollsByMessageId.set(input.id, { eventTitle: '', ...poll, ...fields })
    }
    if (isPinned) {
      this.pinnedMessageIds.add(input.id)
    }
    if (poll || isPinned) {
      this.backend.publishPackChange(packId, 'notice_board')
    }
    this.notifyRecipients(channel, member.user, payload)
    return payload
  }

  /** Unlike the server, it leaves the name of a group or den out of the title. */
  private notifyRecipients(channel: FakeChannel, sender: User, message: Message): void {
    const isAnnouncement = channel.kind === 'announcements'
    const levels =
      channel.kind === 'direct' || message.senderRole !== 'parent' ? ['all', 'leaders'] : ['all']
    const recipients = this.listMembers(channel)
      .filter(({ user }) => user !== sender)
      .filter(({ user }) => levels.includes(channel.notificationLevels.get(user) ?? 'leaders'))
      .filter(({ user }) => isAnnouncement || !this.blocks.has(`${user.id}/${sender.id}`))
    const content = {
      kind: NOTIFICATION_KINDS[channel.kind],
      title: isAnnouncement ? `Announcement from ${sender.displayName}` : sender.displayName,
      body: message.body,
      targetId: channel.id,
    }
    createFakeNotifications(this.backend, recipients, content, message.id)
  }

  private listUsers(channel: FakeChannel): User[] {
    return this.listMembers(channel).map(({ user }) => user)
  }
}

export function serializeChatUser({ displayName, id }: User): ChatUser {
  return { id, displayName }
}
