import { ApiError } from '../../../src/api/ApiError'
import type { ClientEvent } from '../../../src/api/socketEvents'
import type {
  Channel,
  ChatUser,
  Message,
  MessageInputRequest,
  User,
} from '../../../src/generated/api'
import { type FakeBackend, type FakeMember, type FakeSocket, refuseRequest } from '../FakeBackend'
import { createFakeNotifications } from '../fakeNotifications'

type ChannelFields = Pick<Channel, 'id' | 'kind' | 'packId'> & { userIds: string[] }

export type FakeChannel = ChannelFields & {
  name: string
  revision: number
  messages: Message[]
  readSequences: Map<User, number>
  muteSettings: Map<User, boolean>
}

/** The chat state and access rules that the fake's routes and sockets share. */
export class FakeChat {
  readonly channels = new Map<string, FakeChannel>()
  /** Each entry is "<blocking user id>/<blocked user id>". */
  readonly blocks = new Set<string>()
  private readonly backend: FakeBackend

  constructor(backend: FakeBackend) {
    this.backend = backend
  }

  addChannelIfMissing(fields: ChannelFields): FakeChannel {
    const channel = this.channels.get(fields.id) ?? {
      ...fields,
      name: '',
      revision: 0,
      messages: [],
      readSequences: new Map(),
      muteSettings: new Map(),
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
      this.listChannels(token).find(({ id }) => id === channelId) ?? refuseRequest(404, 'not_found')
    )
  }

  listMembers({ kind, packId, userIds }: FakeChannel): FakeMember[] {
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

  private sendMessage(token: string, input: MessageInputRequest): void {
    const channel = this.getChannel(token, input.channelId)
    const member = this.backend.getMember(token, channel.packId)
    const storedMessage = channel.messages.find(({ id }) => id === input.id)
    if (storedMessage) {
      this.backend.publishEvent([member.user], { event: 'message:new', payload: storedMessage })
      return
    }
    const restriction = this.getPostingRestriction(channel, member)
    if (restriction) {
      refuseRequest(403, restriction)
    }
    channel.revision += 1
    const payload = {
      ...input,
      sender: serializeChatUser(member.user),
      senderRole: member.role,
      sequence: channel.revision,
      revision: channel.revision,
      sentAt: new Date().toISOString(),
    }
    channel.messages.push(payload)
    this.backend.publishEvent(this.listUsers(channel), { event: 'message:new', payload })
    if (channel.kind !== 'group') {
      this.notifyRecipients(channel, member.user, payload)
    }
  }

  private notifyRecipients(channel: FakeChannel, sender: User, message: Message): void {
    const isDirect = channel.kind === 'direct'
    const recipients = this.listMembers(channel)
      .filter(({ user }) => user !== sender && !channel.muteSettings.get(user))
      .filter(({ user }) => !isDirect || !this.blocks.has(`${user.id}/${sender.id}`))
    const content = {
      kind: isDirect ? 'direct_message' : 'announcement',
      title: isDirect ? sender.displayName : `Announcement from ${sender.displayName}`,
      body: message.body,
      targetId: channel.id,
    } as const
    createFakeNotifications(this.backend, recipients, content, message.id)
  }

  private listUsers(channel: FakeChannel): User[] {
    return this.listMembers(channel).map(({ user }) => user)
  }
}

export function serializeChatUser({ displayName, id }: User): ChatUser {
  return { id, displayName }
}
