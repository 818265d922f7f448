"""A pack with every kind of caller and every kind of row, for tests that span all operations."""

from dataclasses import dataclass
from uuid import uuid4

from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.models import Channel, Message
from denlight.chat.polls import cast_ballot
from denlight.chat.services import block_user
from denlight.chat.tests.support import (
    build_poll,
    create_announcements,
    create_den_channel,
    create_direct_channel,
    create_group,
    post_message,
)
from denlight.checklists.models import ChecklistColumn
from denlight.events.models import (
    CalendarSource,
    Campout,
    Event,
    GearItem,
    NoMeetingDate,
    SignupClaim,
)
from denlight.library.models import LibraryItem, OwnItem
from denlight.library.services import hide_author, rate_item
from denlight.library.tests.support import create_item
from denlight.meetings.models import (
    AdventureProgress,
    AwardItem,
    DenAdventure,
    MeetingRun,
    Scout,
    Template,
)
from denlight.notices.models import Notice, NoticeKind, SeenReceipt, ToldMark
from denlight.notifications.tasks import deliver_broadcasts
from denlight.packs.models import HouseholdProfile, Member, Pack, Role
from denlight.sync.models import Tombstone
from tests.factories import (
    BlockFactory,
    ChecklistColumnFactory,
    DenFactory,
    EventFactory,
    HouseholdProfileFactory,
    MeetingFactory,
    MemberFactory,
    PackFactory,
    RsvpFactory,
    SignupClaimFactory,
    SignupSheetFactory,
)

UNREGISTERED_HOUSEHOLD_ID = uuid4()

POLL_MESSAGE_ID = uuid4()


@dataclass
class Scenario:
    pack: Pack
    leader: Member
    parent: Member
    # Shares only a den's channel with `parent`, and has not posted in it.
    other_parent: Member
    household_profile: HouseholdProfile
    users_by_caller: dict[str, User | None]
    event: Event
    notice: Notice
    claim: SignupClaim
    checklist_column: ChecklistColumn
    announcements: Channel
    group_message: Message
    library_item: LibraryItem
    identity_token: str


def create_scenario(identity_token):
    pack = PackFactory()
    leader = MemberFactory(pack=pack, role=Role.LEADER)
    coleader = MemberFactory(pack=pack, role=Role.COLEADER)
    parent, other_parent = MemberFactory.create_batch(2, pack=pack)
    # Both have the highest role and are in the group, so only the tested condition rejects them.
    unconfirmed = MemberFactory(pack=pack, role=Role.LEADER, user__adult_confirmed_at=None)
    removed = MemberFactory(pack=pack, role=Role.LEADER, removed_at=timezone.now(), is_banned=True)
    other_pack_leader, _ = MemberFactory.create_batch(2, pack=PackFactory(), role=Role.LEADER)
    group = create_group(leader, coleader, parent, unconfirmed)
    group.users.add(removed.user)
    claim = SignupClaimFactory(sheet__pack=pack, user=other_parent.user)
    scenario = Scenario(
        pack=pack,
        leader=leader,
        parent=parent,
        other_parent=other_parent,
        household_profile=HouseholdProfileFactory(
            household__id=UNREGISTERED_HOUSEHOLD_ID, household__pack=pack
        ),
        users_by_caller={
            "anonymous": None,
            "unconfirmed": unconfirmed.user,
            "other_pack_leader": other_pack_leader.user,
            "removed": removed.user,
            "parent": parent.user,
            "coleader": coleader.user,
            "leader": leader.user,
        },
        event=claim.sheet.event,
        notice=Notice.objects.create(pack=pack, event=claim.sheet.event, kind=NoticeKind.NEW_TIME),
        claim=claim,
        checklist_column=ChecklistColumnFactory(pack=pack),
        announcements=create_announcements(pack),
        group_message=post_message(leader, group),
        library_item=create_item(),
        identity_token=identity_token,
    )
    post_message(leader, scenario.announcements, message_id=POLL_MESSAGE_ID, poll=build_poll(pack))
    _add_den_channel(scenario)
    add_rows(scenario)
    return scenario


def add_rows(scenario):
    """Adds at least one row to each list that an operation reads."""
    den = DenFactory(pack=scenario.pack)
    member = MemberFactory(pack=scenario.pack, dens=[den])
    member.led_dens.add(den)
    event = _add_planning_records(scenario.pack)
    sheet = SignupSheetFactory(pack=scenario.pack, event=event, cap=6, asks_contribution=True)
    for helper in ({"helper_name": "Joe"}, {"household": scenario.household_profile.household}):
        SignupClaimFactory(sheet=sheet, user=None, contribution="Chili", **helper)
    for respondent in (member, scenario.leader, scenario.parent, scenario.other_parent):
        RsvpFactory(event=event, household=respondent.household, user=respondent.user)
        SignupClaimFactory(sheet=sheet, user=respondent.user)
    _add_household_rows(scenario, event)
    _add_notice_rows(scenario, event)
    _add_chat_rows(scenario, member)
    _add_library_rows(scenario.leader.user)


def _add_planning_records(pack):
    now = timezone.now()
    fields = {"pack": pack, "revision": pack.revision}
    source = CalendarSource.objects.create(name="Wolf den", last_imported_at=now, **fields)
    event = EventFactory(pack=pack, source=source)
    campout = Campout.objects.create(
        id=event.id, event=event, departs_at=now, returns_at=now, **fields
    )
    GearItem.objects.create(campout=campout, name="Lantern", **fields)
    NoMeetingDate.objects.create(
        label="Break", start_date=now.date(), end_date=now.date(), **fields
    )
    scout = Scout.objects.create(first_name="Ava", **fields)
    AdventureProgress.objects.create(scout=scout, adventure_id="footsteps", **fields)
    DenAdventure.objects.create(den=DenFactory(pack=pack), adventure_id="footsteps", **fields)
    attendance = {"expected_scout_ids": [scout.id], "absent_scout_ids": [scout.id]}
    for published_at in (None, now):
        meeting = MeetingFactory(pack=pack, event=event, published_at=published_at, **attendance)
        BlockFactory(meeting=meeting)
        AwardItem.objects.create(meeting=meeting, scout=scout, award="Bobcat", **fields)
    MeetingRun.objects.create(
        id=meeting.id,
        meeting=meeting,
        planned_start_at=now,
        started_at=now,
        updated_at=now,
        current_block_id=uuid4(),
        blocks=[],
        **fields,
    )
    Template.objects.create(title="Den night", blocks=[], **fields)
    OwnItem.objects.create(
        item_id=uuid4(),
        meeting=meeting,
        created_at=now,
        kind="runbook",
        block_type="other",
        title="Derby day",
        supplies=[],
        blocks=[],
        **fields,
    )
    Tombstone.objects.create(record_type="scout", record_id=uuid4(), **fields)
    return event


def _add_household_rows(scenario, event):
    pack = scenario.pack
    for profile in (scenario.household_profile, HouseholdProfileFactory(household__pack=pack)):
        RsvpFactory(event=event, household=profile.household)
    checks = {"checked_household_ids": list(pack.households.values_list("id", flat=True))}
    column = ChecklistColumnFactory(pack=pack, checklist__event=event, **checks)
    ChecklistColumnFactory(pack=pack, checklist=column.checklist, is_for_families=False, **checks)
    ChecklistColumnFactory(pack=pack, is_for_families=False, **checks)


def _add_den_channel(scenario):
    den = DenFactory(pack=scenario.pack)
    for member in (scenario.parent, scenario.other_parent):
        member.household.dens.create(den=den, scout_count=1, is_admitted=True)
    post_message(scenario.leader, create_den_channel(den))


def _add_chat_rows(scenario, member):
    leader = scenario.leader
    coleader = MemberFactory(pack=scenario.pack, role=Role.COLEADER)
    group = scenario.group_message.channel
    group.users.add(member.user)
    post_message(member, group)
    poll = build_poll(scenario.pack)
    announcement = post_message(coleader, scenario.announcements, poll=poll, is_pinned=True)
    cast_ballot(user=scenario.other_parent.user, message_id=announcement.id, option_indexes=[0])
    post_message(scenario.parent, create_direct_channel(scenario.parent, coleader))
    post_message(leader, create_group(leader, scenario.parent))
    post_message(leader, create_group(leader, scenario.other_parent))
    post_message(leader, create_direct_channel(leader, member))
    block_user(user=leader.user, blocked_user_id=member.user_id)
    deliver_broadcasts()


def _add_notice_rows(scenario, event):
    notice = Notice.objects.create(pack=scenario.pack, event=event, kind=NoticeKind.NEW_TIME)
    SeenReceipt.objects.create(notice=notice, member=scenario.other_parent)
    ToldMark.objects.create(
        notice=notice, household=scenario.other_parent.household, leader=scenario.leader
    )


def _add_library_rows(user):
    create_item(user)
    rate_item(user=user, item_id=create_item().id, stars=4)
    hide_author(user=user, author_id=create_item().author_id)
