import { getCurrentYear } from '../../dev/seeding/dens'
import { buildBlocks } from '../../dev/seeding/records'
import { buildFinishedRun } from '../../dev/seeding/runs'
import { readAwardSheet } from '../../src/domain/csv/readSheet'
import { BUILT_IN_ITEMS } from '../../src/domain/library/builtInItems'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { startMeeting } from '../../src/redux/live/liveThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import type { AppStore } from '../../src/redux/store'
import type { PackFixture, Role } from './createPackFixture'

export type ScreenCase = {
  expectedText: RegExp
  getParams?: (pack: PackFixture) => object
  prepareStore?: (store: AppStore, pack: PackFixture) => void
  /** Defaults to 'leader'. */
  role?: Role
}

const AWARD_SHEET = readAwardSheet('Name,Den,Award\nLiam T,Bear,Bobcat')

const getCampoutParams = ({ trip }: PackFixture) => ({ eventId: trip.event.id })
const getChannelParams = ({ channelId }: PackFixture) => ({ channelId })
const getDenParams = ({ den }: PackFixture) => ({ denId: den.id })
const getChecklistParams = ({ checklist }: PackFixture) => ({ checklistId: checklist.id })
const getEventParams = ({ event }: PackFixture) => ({ eventId: event.id })
const getMeetingParams = ({ meeting }: PackFixture) => ({ meetingId: meeting.id })
const getPackParams = ({ packId }: PackFixture) => ({ packId })

export const TAB_CASES: Record<string, ScreenCase> = {
  Calendar: { expectedText: /Month/ },
  Chat: { expectedText: /Wolf den/, role: 'parent' },
  LeaderHome: { expectedText: /January Pack Night/ },
  Library: { expectedText: /Ceremonies/ },
  Meetings: { expectedText: /January Pack Night/ },
  More: { expectedText: /Settings/ },
  Pack: { expectedText: /Jordan Tate/ },
  ParentHome: { expectedText: /Pinewood Derby/, role: 'parent' },
}

export const STACK_CASES: Record<string, ScreenCase> = {
  About: { expectedText: /Credits/ },
  AccountDelete: { expectedText: /What is deleted/ },
  AdventureDetail: {
    expectedText: /Official requirements/,
    getParams: ({ den }) => ({ adventureId: 'bobcat-bear', denId: den.id }),
  },
  AgendaPreview: { expectedText: /Print agenda/, getParams: getMeetingParams },
  AnnouncementEditor: {
    expectedText: /Find a date/,
    getParams: ({ announcement }) => ({ channelId: announcement.channelId }),
  },
  AwardCreate: { expectedText: /Ava R/, getParams: getMeetingParams },
  AwardImport: {
    expectedText: /Liam T/,
    getParams: (pack) => ({ ...getMeetingParams(pack), sheet: AWARD_SHEET }),
  },
  BackupRestore: { expectedText: /Bring your plans back/ },
  CalendarImport: { expectedText: /Import calendar/ },
  CampoutPlanner: { expectedText: /Winter Cabin Trip/, getParams: getCampoutParams },
  Campouts: { expectedText: /Winter Cabin Trip/ },
  CancelDay: { expectedText: /Nothing left to cancel/ },
  Channel: { expectedText: /Bring a flashlight/, getParams: getChannelParams },
  ChannelDetail: { expectedText: /Jordan Tate/, getParams: getChannelParams },
  Chat: { expectedText: /Wolf den/ },
  ChecklistPreview: { expectedText: /Print list/, getParams: getChecklistParams },
  Checklists: { expectedText: /Pack dues/ },
  ContactPicker: { expectedText: /Jordan Tate/, getParams: getPackParams },
  DenAdmissions: { expectedText: /No one is waiting/ },
  DenAwards: { expectedText: /Nothing to hand out/, getParams: getDenParams },
  DenDetail: { expectedText: /0 of 8 adventures/, getParams: getDenParams },
  DenMakeUps: { expectedText: /Everyone is caught up/, getParams: getDenParams },
  DenMeetings: { expectedText: /No meetings/, getParams: getDenParams },
  DenProgress: { expectedText: /Ava R/, getParams: getDenParams },
  DraftEditor: { expectedText: /reminder/i, getParams: () => ({ kind: 'reminder' }) },
  Drafts: { expectedText: /Drafts/ },
  EventDetail: { expectedText: /Pinewood Derby/, getParams: getEventParams },
  EventEditor: { expectedText: /Edit event/, getParams: getEventParams },
  EventReplies: { expectedText: /Jordan Tate/, getParams: getEventParams },
  FamilyChecklists: { expectedText: /Pack dues/, getParams: () => ({}), role: 'parent' },
  FamilySignups: { expectedText: /Snacks/, role: 'parent' },
  GroupEditor: { expectedText: /Jordan Tate/, getParams: getPackParams },
  HouseholdDetail: {
    expectedText: /Their web page/,
    getParams: ({ household }) => ({ householdId: household.householdId }),
  },
  LeaderSignups: { expectedText: /Snacks/ },
  LegalDocument: { expectedText: /Privacy policy/, getParams: () => ({ documentId: 'privacy' }) },
  LibraryItemDetail: {
    expectedText: /Color Guard Opening/,
    getParams: () => ({ itemId: BUILT_IN_ITEMS[0]!.id }),
  },
  LiveMeeting: {
    expectedText: /Knot Relay/,
    prepareStore: (store, { meeting }) =>
      store.dispatch(startMeeting(selectMeeting(store.getState(), meeting.id)!)),
  },
  MeetingCreate: { expectedText: /Pack Night/ },
  MeetingEditor: { expectedText: /Knot Relay/, getParams: getMeetingParams },
  MeetingSummary: { expectedText: /Paws on the Path/, getParams: getMeetingParams },
  PracticeSummary: {
    expectedText: /nothing was saved/,
    getParams: ({ meeting }) => ({
      run: buildFinishedRun(buildBlocks(meeting, [{}]), new Date().toISOString()),
    }),
  },
  MemberActivity: { expectedText: /Jordan Tate/, getParams: getPackParams },
  MemberSearch: { expectedText: /Jordan Tate/, getParams: getPackParams },
  MembershipEnded: {
    expectedText: /no longer in Pack 214/,
    getParams: ({ parent }) => ({ pack: parent.membership.pack }),
  },
  MyFamily: { expectedText: /Leave the pack/, getParams: getPackParams, role: 'parent' },
  NoMeetingDates: { expectedText: /Holidays and school breaks/ },
  Notifications: { expectedText: /January Pack Night/, role: 'parent' },
  NotificationSettings: { expectedText: /Announcements/ },
  PackChecklist: { expectedText: /Rosa Ibarra/, getParams: getChecklistParams },
  PackCreate: { expectedText: /Create a pack/ },
  PackEditor: { expectedText: /Delete the pack/, getParams: getPackParams },
  PacketPreview: { expectedText: /Print packet/, getParams: getCampoutParams },
  PackingList: { expectedText: /Derby car/, getParams: getEventParams, role: 'parent' },
  PackJoin: { expectedText: /Join a pack/ },
  PackJoinDetails: {
    expectedText: /214/,
    getParams: ({ invitePreview, leader }) => ({ code: leader.inviteCode, preview: invitePreview }),
  },
  ParentPreview: { expectedText: /Pinewood Derby/ },
  PinnedAnnouncement: {
    expectedText: /Start here/,
    getParams: ({ announcement }) => ({ messageId: announcement.id }),
  },
  PlanPicker: { expectedText: /Meeting plans/ },
  PosterPreview: { expectedText: /Print poster/ },
  ProgressPreview: { expectedText: /Print progress/, getParams: getDenParams },
  PublishedPlan: { expectedText: /Knot Relay/, getParams: getMeetingParams, role: 'parent' },
  RosterImport: {
    expectedText: /Liam T/,
    getParams: () => ({ importedCount: 0, sheet: AWARD_SHEET }),
  },
  RepliesPreview: { expectedText: /Print list/, getParams: getEventParams },
  Safety: { expectedText: /Choking/ },
  SafetyDetail: { expectedText: /Choking/, getParams: () => ({ sectionId: 'choking' }) },
  ScoutbookEntries: { expectedText: /All entered/, getParams: getDenParams },
  ScoutDetail: {
    expectedText: /Bear Habitat/,
    getParams: ({ den, scout }) => ({ denId: den.id, scoutId: scout.id }),
  },
  Scouts: { expectedText: /Ava R/ },
  Settings: { expectedText: /Maria Lopez/ },
  SignupsPreview: { expectedText: /Print sign-up sheets/, getParams: getEventParams },
  StarterYear: { expectedText: /Blue and Gold/, getParams: () => ({ year: getCurrentYear() + 1 }) },
  SyncFailures: { expectedText: /All sorted/ },
  Tabs: { expectedText: /January Pack Night/ },
  UnregisteredHouseholds: { expectedText: /Rosa Ibarra/ },
  Welcome: { expectedText: /Join a pack/ },
  WhoKnows: {
    expectedText: /Jordan Tate/,
    getParams: ({ event }) => ({ eventIds: [event.id] }),
    prepareStore: (store, { event }) => store.dispatch(cancelEvent(event, 'Snow')),
  },
  YearPlanner: { expectedText: /Pick your den/ },
  YearPreview: { expectedText: /Print the year/, getParams: () => ({ year: getCurrentYear() }) },
  YearSetup: {
    expectedText: /Add a new Lion den/,
    getParams: () => ({ year: getCurrentYear() + 1 }),
  },
}
