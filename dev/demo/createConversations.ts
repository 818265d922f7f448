import { markChannelRead, openDirectChannel } from '../../src/api/chat'
import type { Login } from '../logins/testAccounts'
import { createGroup, getAnnouncementsId, postMessages } from '../seeding/chat'
import type { DemoPack } from './DemoPack'
import { CHRIS, DANA, filterHouseholds, JORDAN, listAdults, MARIA, OMAR, PRIYA } from './households'

type Transcript = readonly [sender: Login, body: string][]

const ANNOUNCEMENTS: Transcript = [
  [MARIA, 'Welcome, families! The calendar, sign-ups and meeting plans are all here.'],
  [CHRIS, 'Please answer for the Pinewood Derby this week, so we order enough pizza.'],
  [MARIA, 'The front lot is closed for pack night. Park behind the school and use door 4.'],
]
const WOLF_DEN: Transcript = [
  [CHRIS, 'Need a hand with your derby car? Bring the kit to pack night.'],
  [JORDAN, "We'll be there. Does the block need to be cut first?"],
  [MARIA, 'No, just draw the shape on it. Adults will do the cutting.'],
  [PRIYA, 'We already lost an axle.'],
  [DANA, 'I have spare axles'],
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
const CHRIS_AND_PRIYA: Transcript = [
  [PRIYA, 'Did anyone find a red water bottle after the den meeting?'],
  [CHRIS, "It's in my car. I'll bring it to pack night."],
]

export async function createConversations(pack: DemoPack): Promise<void> {
  const leader = pack.getMember(MARIA)
  const wolfAdults = filterHouseholds(['Wolf']).flatMap(listAdults).map(pack.getMember)
  const derbyCrew = [CHRIS, JORDAN, OMAR].map(pack.getMember)
  await postTranscript(pack, await createGroup(leader, derbyCrew, 'Derby crew'), DERBY_CREW)
  await postTranscript(pack, await createGroup(leader, wolfAdults, 'Wolf den'), WOLF_DEN)
  await postTranscript(pack, await createDirectChannel(pack, CHRIS, PRIYA), CHRIS_AND_PRIYA)
  await postTranscript(pack, await createDirectChannel(pack, MARIA, JORDAN), MARIA_AND_JORDAN)
  await postAnnouncements(pack)
}

/** Leaves only the last announcement unread for the parent logins. */
async function postAnnouncements(pack: DemoPack): Promise<void> {
  const channelId = await getAnnouncementsId(pack.getMember(MARIA))
  await postTranscript(pack, channelId, ANNOUNCEMENTS)
  for (const login of [JORDAN, PRIYA]) {
    await markChannelRead(pack.getMember(login).http, channelId, ANNOUNCEMENTS.length - 1)
  }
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
