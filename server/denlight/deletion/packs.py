from django.db import transaction

from denlight.common.bulk_delete import delete_rows
from denlight.packs.access import lock_membership, require_leader_role
from denlight.packs.logos import delete_logo_on_commit
from denlight.packs.models import Member, Pack
from denlight.packs.realtime import PackTopic, publish_pack_change
from denlight.sync.models import DeletedPackMember


@transaction.atomic
def delete_pack(*, actor: Member) -> None:
    """Deletes the pack of `actor`, who must be a leader, with every row that belongs to it."""
    actor = lock_membership(actor)
    require_leader_role(actor)
    delete_logo_on_commit(actor.pack)
    publish_pack_change(actor.pack_id, PackTopic.MEMBERS)
    DeletedPackMember.objects.bulk_create(
        DeletedPackMember(user_id=user_id, pack_id=actor.pack_id)
        for user_id in actor.pack.members.values_list("user_id", flat=True)
    )
    delete_rows(Pack.objects.filter(id=actor.pack_id))
