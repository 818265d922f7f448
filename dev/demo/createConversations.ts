import {
  admitHouseholds,
  getChatOverview,
  markChannelRead,
  openDirectChannel,
} from '../../src/api/chat'
import { castBallot } from '../../src/api/noticeBoard'
import { recordReceipts } from '../../src/api/notices'
import type { Login } from '../logins/testAccounts'
import {
  buildDatePoll,
  createGroup,
  getDenChannelId,
  postAnnouncement,
  postMessages,
} from '../seeding/chat'
import { buildDen } from '../seeding/dens'
import type { TestMember } from '../seeding/TestApi'
import type { DemoEvents } from './buildEvents'
import type { DemoPack } from './DemoPack'
import { CHRIS, DANA, ELENA, HOUSEHOLDS, JORDAN, MARIA, OMAR, PRIYA } from './households'

type Transcript = readonly [sender: Login, body: string][]

const WELCOME_TEXT = [
  'New to the pack? Start here',
  'Uniforms, dues and who to ask',
  'Wear the uniform to pack nights. Dana Wu collects dues, and any leader is happy to help.',
  'Lleven el uniforme a las noches del pack. Dana Wu cobra las cuotas, y cualquier líder les ayuda con gusto.',
].join('\n\n')
// These households stay in the leaders' admission prompt.
const WAITING_ADULTS = ['Paul Kowalski', 'Mei Lin']
const BALLOTS = [[0], [0, 2], [1, 2], [0, 1, 2], [0]]
const WOLF_DEN: Transcript = [
  [CHRIS, 'Need a hand with your derby car? Bring the kit to pack night.'],
  [JORDAN, "We'll be there. Does the block need to be cut first?"],
  [CHRIS, 'No, just draw the shape on it. Adults will do the cutting.'],
  [PRIYA, 'We already lost an axle.'],
  [DANA, 'I have spare axles'],
]
const TIGER_DEN: Transcript = [
  [MARIA, 'The fire station can take us after all, so we meet there this time.'],
  [OMAR, 'Zain will be thrilled.'],
]
const DERBY_CREW: Transcript = [
  [CHRIS, 'We set up the track at 7:30. Who has a kitchen scale?'],
  [JORDAN, 'I can bring the scale'],
  [MARIA, 'Thank you both. Coffee is on me.'],
]
const MARIA_AND_JORDAN: Transcript = [
  [MARIA, 'Thanks for taking the check-in table!'],
  [JORDAN, 'Can we weigh in a little late?'],
]
const MARIA_AND_ELENA: Transcript = [
  [ELENA, 'Hola, Maria. ¿Mateo tiene que llevar el uniforme a la carrera?'],
  [MARIA, 'Sí, con la camisa y la pañoleta basta. ¡Ahí nos vemos!'],
]
const CHRIS_AND_JORDAN: Transcript = [
  [CHRIS, 'Could you save a few small boxes for our next meeting?'],
]
const CHRIS_AND_PRIYA: Transcript = [
  [PRIYA, 'Did anyone find a red water bottle after the den meeting?'],
  [CHRIS, "It's in my car. I'll bring it to pack night."],
]

export async function createConversations(pack: DemoPack, events: DemoEvents): Promise<void> {
  const leader = pack.getMember(MARIA)
  const wolfDenId = buildDen('Wolf', leader.membership.pack).id
  const tigerDenId = buildDen('Tiger', leader.membership.pack).id
  const derbyCrew = [CHRIS, JORDAN, OMAR].map(pack.getMember)
  await postTranscript(pack, await createGroup(leader, derbyCrew, 'Derby crew'), DERBY_CREW)
  await admitReturningHouseholds(leader)
  await postTranscript(pack, await getDenChannelId(pack.getMember(CHRIS), wolfDenId), WOLF_DEN)
  await postTranscript(pack, await getDenChannelId(leader, tigerDenId), TIGER_DEN)
  await postTranscript(pack, await createDirectChannel(pack, CHRIS, JORDAN), CHRIS_AND_JORDAN)
  await postTranscript(pack, await createDirectChannel(pack, CHRIS, PRIYA), CHRIS_AND_PRIYA)
  await postTranscript(pack, await createDirectChannel(pack, MARIA, ELENA), MARIA_AND_ELENA)
  await postTranscript(pack, await createDirectChannel(pack, MARIA, JORDAN), MARIA_AND_JORDAN)
  await postAnnouncements(pack, events)
}

async function admitReturningHouseholds({ http, packId }: TestMember): Promise<void> {
  const { pendingAdmissions } = await getChatOverview(http, packId)
  const ids = pendingAdmissions
    .filter(({ memberNames }) => !memberNames.some((name) => WAITING_ADULTS.includes(name)))
    .map(({ id }) => id)
  await admitHouseholds(http, packId, ids)
}

/** Leaves the last announcement unread, and the poll unanswered, for the parent logins. */
async function postAnnouncements({ getMember }: DemoPack, events: DemoEvents): Promise<void> {
  const welcome = await postAnnouncement(getMember(MARIA), WELCOME_TEXT, { isPinned: true })
  const { channelId, id, sequence } = await postAnnouncement(
    getMember(CHRIS),
    'Which days work for the next pack hike?',
    { poll: buildDatePoll() },
  )
  const voters = HOUSEHOLDS.filter(({ adult }) => ![JORDAN, PRIYA, ELENA].includes(adult))
  for (const [index, { adult }] of voters.entries()) {
    await castBallot(getMember(adult).http, id, BALLOTS[index % BALLOTS.length]!)
  }
  for (const { http, packId } of HOUSEHOLDS.map(({ adult }) => getMember(adult))) {
    await Promise.all([
      markChannelRead(http, channelId, sequence),
      recordReceipts(http, packId, [welcome.id, id]),
    ])
  }
  await postAnnouncement(
    getMember(MARIA),
    'The front lot is closed for the derby. Park behind the school and use door 4.',
    { eventId: events.derby.id },
  )
}

async function createDirectChannel(pack: DemoPack, login: Login, peer: Login): Promise<string> {
  const { http, packId } = pack.getMember(login)
  return (await openDirectChannel(http, packId, pack.getMember(peer).user.id)).channelId
}

/** Posts to an empty channel. Each sender has read it up to their own message. */
async function postTranscript(
  { api, getMember }: DemoPack,
  channelId: string,
  transcript: Transcript,
): Promise<void> {
  for (const [index, [login, body]] of transcript.entries()) {
    const sender = getMember(login)
    await postMessages(api, sender, channelId, body)
    await markChannelRead(sender.http, channelId, index + 1)
  }
}
