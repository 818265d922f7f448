from denlight.chat.messaging import report_message
from denlight.chat.models import MessageReport
from denlight.chat.tests.support import create_group, post_message
from denlight.deletion.packs import delete_pack
from denlight.events.models import Event
from denlight.packs.models import Den, Member, Pack
from tests.clients import create_client
from tests.factories import BlockFactory, DenFactory, EventFactory, MeetingFactory, MemberFactory


def test_deletion_removes_the_rows_of_that_pack_only(leader, parent, pack):
    BlockFactory(meeting=MeetingFactory(pack=pack, event=EventFactory(pack=pack)))
    other_member = MemberFactory(user=parent.user)
    other_event = EventFactory(pack=other_member.pack)

    delete_pack(actor=leader)

    assert Pack.objects.get() == other_member.pack
    assert Member.objects.get() == other_member
    assert Event.objects.get() == other_event


def test_deletes_a_pack_with_merged_dens(leader, wolf_den):
    DenFactory(pack=leader.pack, merged_into=wolf_den)
    MemberFactory(pack=leader.pack, dens=[wolf_den])

    create_client(leader.user).delete(f"/packs/{leader.pack_id}")

    assert not Den.objects.exists()


def test_report_persists_without_its_message(leader, parent):
    message = post_message(leader, create_group(leader, parent))
    report_message(user=parent.user, message_id=message.id, reason="spam")

    delete_pack(actor=leader)

    assert MessageReport.objects.get().message is None
