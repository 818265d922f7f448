from collections import Counter
from datetime import time, timedelta
from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from denlight.accounts.models import User
from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.events.models import Event, Rsvp, SignupClaim, SignupSheet
from denlight.meetings.models import Block, Meeting
from denlight.packs.codes import generate_code
from denlight.packs.household_dens import save_scout_counts
from denlight.packs.models import Den, Household, HouseholdProfile, Member, Pack
from denlight.packs.program_year import get_program_year


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"google:{index}")
    display_name = factory.Sequence(lambda index: f"Adult {index}")
    adult_confirmed_at = factory.LazyFunction(timezone.now)


class PackFactory(DjangoModelFactory):
    class Meta:
        model = Pack

    name = "Maple Grove"
    number = "214"
    time_zone = "America/Chicago"
    invite_code = factory.LazyFunction(generate_code)


class HouseholdFactory(DjangoModelFactory):
    class Meta:
        model = Household

    pack = factory.SubFactory(PackFactory)


class HouseholdProfileFactory(DjangoModelFactory):
    class Meta:
        model = HouseholdProfile
        skip_postgeneration_save = True

    household = factory.SubFactory(HouseholdFactory)
    name = "Rosa Ibarra"
    language = "en"

    @factory.post_generation
    def dens(self, _create, dens):
        save_scout_counts(self.household, Counter(den.id for den in dens or []))


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member
        skip_postgeneration_save = True

    pack = factory.SubFactory(PackFactory)
    user = factory.SubFactory(UserFactory)
    household = factory.SubFactory(HouseholdFactory, pack=factory.SelfAttribute("..pack"))

    @factory.post_generation
    def dens(self, _create, dens):
        """Sets the household's dens from a list with one den for each scout."""
        if dens is not None:
            save_scout_counts(self.household, Counter(den.id for den in dens))


class RecordFactory(DjangoModelFactory):
    pack = factory.SubFactory(PackFactory)

    @factory.lazy_attribute
    def revision(self):
        self.pack.refresh_from_db(fields=["revision"])
        self.pack.revision += 1
        self.pack.feed_revision = uuid4()
        self.pack.save(update_fields=["feed_revision", "revision"])
        return self.pack.revision


class DenFactory(RecordFactory):
    class Meta:
        model = Den

    kindergarten_year = factory.LazyAttribute(lambda den: get_program_year(den.pack))


class EventFactory(RecordFactory):
    class Meta:
        model = Event

    type = "pack_night"
    title = "Pack night"
    start = factory.LazyFunction(lambda: timezone.now().replace(microsecond=0) + timedelta(days=7))
    end = factory.LazyAttribute(lambda event: event.start + timedelta(hours=1))


class SignupSheetFactory(RecordFactory):
    class Meta:
        model = SignupSheet

    event = factory.SubFactory(EventFactory, pack=factory.SelfAttribute("..pack"))
    item = "Snacks"
    cap = 2


class SignupClaimFactory(DjangoModelFactory):
    class Meta:
        model = SignupClaim

    sheet = factory.SubFactory(SignupSheetFactory)
    user = factory.LazyAttribute(lambda claim: MemberFactory(pack=claim.sheet.pack).user)


class RsvpFactory(DjangoModelFactory):
    class Meta:
        model = Rsvp

    event = factory.SubFactory(EventFactory)
    household = factory.LazyAttribute(lambda rsvp: MemberFactory(pack=rsvp.event.pack).household)
    answer = "yes"
    adults = 1
    scouts = 1
    sibling_count = 0
    answered_at = factory.LazyFunction(timezone.now)


class ChecklistFactory(RecordFactory):
    class Meta:
        model = Checklist

    event = None
    title = factory.LazyAttribute(lambda checklist: "" if checklist.event else "Dues")


class ChecklistColumnFactory(RecordFactory):
    class Meta:
        model = ChecklistColumn

    checklist = factory.SubFactory(ChecklistFactory, pack=factory.SelfAttribute("..pack"))
    name = "Fee"
    is_for_families = True


class MeetingFactory(RecordFactory):
    class Meta:
        model = Meeting

    title = "Pack night"
    event = None
    date = factory.LazyAttribute(lambda meeting: None if meeting.event else timezone.localdate())
    start_time = factory.LazyAttribute(lambda meeting: None if meeting.event else time(18, 30))


class BlockFactory(RecordFactory):
    class Meta:
        model = Block

    meeting = factory.SubFactory(MeetingFactory)
    pack = factory.SelfAttribute("meeting.pack")
    order = factory.Sequence(int)
    type = "activity"
    title = "Relay"
    minutes = 10
