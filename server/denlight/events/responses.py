import orjson

from denlight.events.queries import load_responses
from denlight.events.revisions import RESPONSE_ROWS, BodyRevision
from denlight.events.serializers import PackResponsesSerializer
from denlight.events.shared_parts import SharedPart
from denlight.packs.models import Member, Pack

RESPONSE_FIELDS = PackResponsesSerializer().fields


def _render_shared_fields(pack: Pack, revision: BodyRevision) -> dict[str, orjson.Fragment]:
    values = load_responses(pack_id=pack.id, history_start=revision.history_start)
    return {
        name: orjson.Fragment(orjson.dumps(RESPONSE_FIELDS[name].to_representation(value)))
        for name, value in values.items()
    }


SHARED_RESPONSES = SharedPart(_render_shared_fields, tuple(RESPONSE_ROWS))


def render_responses(member: Member, revision: BodyRevision) -> bytes:
    """Renders the body that PackResponsesSerializer describes."""
    shared_fields = SHARED_RESPONSES.load_value(member.pack, revision)
    return orjson.dumps({**shared_fields, "ownHouseholdId": member.household_id})
