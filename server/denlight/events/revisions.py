"""The revisions from which the ETags of feeds, calendar files and responses are derived."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.http import Http404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.common.prepared_query import PreparedQuery
from denlight.common.row_versions import (
    DIGEST_SQL,
    RowConditions,
    RowVersions,
    format_digest_subqueries,
)
from denlight.events.models import Rsvp, SignupClaim
from denlight.packs.models import Household, HouseholdDen, HouseholdProfile, Member, Pack

HISTORY_PERIOD = timedelta(days=366)

IN_PACK = "pack_id = %(pack_id)s"
IN_HOUSEHOLD = "household_id = %(household_id)s"
IN_PACK_HOUSEHOLDS = f"household_id IN (SELECT id FROM packs_household WHERE {IN_PACK})"
ON_PACK_SHEETS = f"sheet_id IN (SELECT id FROM events_signupsheet WHERE {IN_PACK})"

# What one household's feed or calendar file reads, other than planning records.
HOUSEHOLD_ROWS: RowConditions = {
    Household: "id = %(household_id)s OR merged_into_id = %(household_id)s",
    HouseholdDen: IN_HOUSEHOLD,
    Member: IN_HOUSEHOLD,
    Member.led_dens.through: f"member_id IN (SELECT id FROM packs_member WHERE {IN_HOUSEHOLD})",
    Rsvp: IN_HOUSEHOLD,
    SignupClaim: ON_PACK_SHEETS,
}
# What a pack's responses read, other than planning records.
RESPONSE_ROWS: RowConditions = {
    Household: IN_PACK,
    HouseholdDen: IN_PACK_HOUSEHOLDS,
    HouseholdProfile: IN_PACK_HOUSEHOLDS,
    Member: IN_PACK,
    Member.led_dens.through: f"member_id IN (SELECT id FROM packs_member WHERE {IN_PACK})",
    Rsvp: IN_PACK_HOUSEHOLDS,
    SignupClaim: ON_PACK_SHEETS,
    User: f"id IN (SELECT user_id FROM packs_member WHERE {IN_PACK})",
}


@dataclass(frozen=True)
class BodyRevision:
    """Two bodies of one URL are equal if their revisions are."""

    household_id: UUID | None
    member_id: UUID | None
    pack_number: str
    time_zone: str
    # Covers the planning records.
    feed_revision: UUID
    # The digest of each household's RSVPs, by its id. A household without any is omitted.
    rsvp_versions: dict[str, str]
    # Covers the other rows.
    row_versions: RowVersions
    # Events that ended earlier are left out. No body reads the clock in any other way.
    history_start: datetime


class RevisionQuery:
    """Loads the revision of a body that reads planning records and `rows`, in one query."""

    def __init__(self, rows: RowConditions) -> None:
        self.other_rows = {model: rows[model] for model in rows if model is not Rsvp}
        rsvp_versions = (
            f"ARRAY(SELECT ARRAY[household_id::text, {DIGEST_SQL}] FROM events_rsvp"
            f" WHERE {rows.get(Rsvp, 'false')} GROUP BY household_id ORDER BY household_id)"
        )
        digests = format_digest_subqueries(self.other_rows)
        columns = ", ".join(["feed_revision", rsvp_versions, *digests])
        self.query = PreparedQuery(f"SELECT {columns} FROM packs_pack WHERE id = %(pack_id)s")

    def load_revision(
        self, *, pack: Pack, household_id: UUID | None, member_id: UUID | None = None
    ) -> BodyRevision:
        """Ignores `pack.feed_revision`, which can be older than the snapshot of the body."""
        result_rows = self.query.fetch_rows(pack_id=pack.id, household_id=household_id)
        if not result_rows:
            raise Http404
        feed_revision, rsvp_versions, *digests = result_rows[0]
        midnight = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0)
        return BodyRevision(
            household_id=household_id,
            member_id=member_id,
            pack_number=pack.number,
            time_zone=pack.time_zone,
            feed_revision=feed_revision,
            rsvp_versions=dict(rsvp_versions),
            row_versions=dict(zip(self.other_rows, digests, strict=True)),
            history_start=midnight - HISTORY_PERIOD,
        )

    def load_member_revision(self, member: Member) -> BodyRevision:
        return self.load_revision(
            pack=member.pack, household_id=member.household_id, member_id=member.id
        )


PACK_REVISION = RevisionQuery({})
HOUSEHOLD_REVISION = RevisionQuery(HOUSEHOLD_ROWS)
RESPONSE_REVISION = RevisionQuery(RESPONSE_ROWS)
