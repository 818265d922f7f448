"""One row per operation of the OpenAPI file: who may call it, and a valid request."""

from collections.abc import Callable
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import uuid4

import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction

from denlight.library.tests.support import CONTENT
from denlight.packs.models import Den
from tests.clients import VERSION_HEADERS, build_change, create_token
from tests.images import encode_image
from tests.scenario import POLL_MESSAGE_ID, UNREGISTERED_HOUSEHOLD_ID

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
APPLICATION = get_wsgi_application()
OK = "2XX"


class Statuses(NamedTuple):
    anonymous: int | str
    unconfirmed: int | str
    other_pack_leader: int | str
    removed: int | str
    parent: int | str
    coleader: int | str
    leader: int | str


CALLERS = Statuses._fields
PUBLIC = Statuses(OK, OK, OK, OK, OK, OK, OK)
SIGNED_IN = Statuses(401, OK, OK, OK, OK, OK, OK)
ADULT = Statuses(401, 403, OK, OK, OK, OK, OK)
ADULT_NOT_REMOVED = Statuses(401, 403, OK, 403, OK, OK, OK)
MEMBER = Statuses(401, 403, 404, 404, OK, OK, OK)
LEADING = Statuses(401, 403, 404, 404, 403, OK, OK)
LEADER = Statuses(401, 403, 404, 404, 403, 403, OK)


@dataclass
class Row:
    expected_statuses: Statuses
    # A callable receives the scenario.
    body: dict | bytes | Callable | None = None
    query: dict = field(default_factory=dict)
    path_overrides: dict = field(default_factory=dict)


def build_batch(scenario):
    change = build_change("update", "event", scenario.event.id, values={"location": "Park"})
    return {"batchId": str(uuid4()), "changes": [change]}


def build_dens_body(scenario):
    den = Den.objects.filter(pack=scenario.pack).first()
    return {"dens": [{"denId": str(den.id), "scoutCount": 1}]}


def build_household_body(scenario):
    return {"name": "Rosa Ibarra", "language": "es", "phoneNumber": "", **build_dens_body(scenario)}


UNREGISTERED_PATH = {"householdId": UNREGISTERED_HOUSEHOLD_ID}


def build_message_body(scenario):
    return {"id": str(uuid4()), "channelId": str(scenario.group_message.channel_id), "body": "Hi"}


POLL_PATH = {"messageId": POLL_MESSAGE_ID}
PACK_BODY = {"name": "Riverside", "number": "42", "timeZone": "America/Denver"}
RSVP_BODY = {"answer": "yes", "adults": 1, "scouts": 1, "siblingCount": 0}

OPERATIONS = {
    "checkHealth": Row(PUBLIC),
    # Accounts
    "createSession": Row(
        PUBLIC, lambda scenario: {"provider": "google", "identityToken": scenario.identity_token}
    ),
    "deleteSession": Row(SIGNED_IN),
    "deleteOtherSessions": Row(SIGNED_IN),
    "getProfile": Row(SIGNED_IN),
    "updateProfile": Row(SIGNED_IN, {"displayName": "Dana Wu"}),
    "updateLanguage": Row(SIGNED_IN, {"language": "es"}),
    "confirmAdult": Row(SIGNED_IN),
    "deleteAccount": Row(SIGNED_IN),
    # Packs
    "listMemberships": Row(ADULT),
    "createPack": Row(ADULT, PACK_BODY),
    "previewInvite": Row(ADULT_NOT_REMOVED, lambda scenario: {"code": scenario.pack.invite_code}),
    "joinPack": Row(ADULT_NOT_REMOVED, lambda scenario: {"code": scenario.pack.invite_code}),
    "updatePack": Row(LEADING, PACK_BODY),
    "replacePackLogo": Row(LEADING, encode_image()),
    "removePackLogo": Row(LEADING),
    "rotateInviteCode": Row(LEADING),
    "deletePack": Row(LEADER),
    # Members
    "updateOwnDens": Row(MEMBER, build_dens_body),
    "updateOwnPhoneNumber": Row(MEMBER, {"phoneNumber": "(612) 555-0142"}),
    "updateHouseholdDens": Row(LEADING, build_dens_body),
    "updateMemberPosition": Row(LEADING, {"title": "Treasurer", "ledDenIds": []}),
    "linkOwnHousehold": Row(
        MEMBER, lambda scenario: {"familyCode": scenario.other_parent.household.join_code}
    ),
    "unlinkOwnHousehold": Row(MEMBER),
    "leavePack": Row(MEMBER),
    "listMembers": Row(LEADING),
    "setMemberMuted": Row(LEADING, {"isMuted": True}),
    "removeMember": Row(LEADING),
    "removeHouseholds": Row(
        LEADING, lambda scenario: {"householdIds": [str(scenario.other_parent.household_id)]}
    ),
    "readmitMember": Row(LEADING),
    "linkHouseholds": Row(LEADING, lambda scenario: {"relativeId": str(scenario.parent.id)}),
    "unlinkHousehold": Row(LEADING),
    "changeMemberRole": Row(LEADER, {"role": "coleader"}),
    # Families without the app
    "saveUnregisteredHousehold": Row(
        LEADING, build_household_body, path_overrides=UNREGISTERED_PATH
    ),
    "deleteUnregisteredHousehold": Row(LEADING, path_overrides=UNREGISTERED_PATH),
    "linkUnregisteredHousehold": Row(
        LEADING,
        lambda scenario: {"memberId": str(scenario.other_parent.id)},
        path_overrides=UNREGISTERED_PATH,
    ),
    "replaceHouseholdPage": Row(LEADING, path_overrides=UNREGISTERED_PATH),
    "revokeHouseholdPage": Row(LEADING, path_overrides=UNREGISTERED_PATH),
    # Planning and the family feed
    "pullChanges": Row(LEADING, query={"since": 0}),
    "pushChanges": Row(LEADING, build_batch),
    "getFeed": Row(MEMBER),
    "ensureCalendarLink": Row(MEMBER),
    "replaceCalendarLink": Row(MEMBER),
    # RSVPs and sign-ups
    "saveOwnRsvp": Row(MEMBER, RSVP_BODY),
    "claimSpot": Row(MEMBER, {"contribution": "Chili"}),
    "releaseOwnClaim": Row(MEMBER),
    "saveHouseholdRsvp": Row(LEADING, RSVP_BODY),
    "writeInHelper": Row(LEADING, {"id": str(uuid4()), "helperName": "Grandpa Joe"}),
    "releaseClaim": Row(LEADING),
    "getPackResponses": Row(LEADING),
    "remindHouseholds": Row(LEADING),
    "remindUncheckedHouseholds": Row(LEADING),
    # Chat
    "blockUser": Row(ADULT),
    "unblockUser": Row(ADULT),
    "getChatOverview": Row(MEMBER),
    "listContacts": Row(MEMBER),
    "listGroupMembers": Row(MEMBER),
    "leaveGroup": Row(MEMBER),
    "listMessages": Row(MEMBER, query={"since": 0}),
    "markChannelRead": Row(MEMBER, {"sequence": 1}),
    "setNotificationLevel": Row(MEMBER, {"level": "all"}),
    "postMessage": Row(MEMBER._replace(removed=403), build_message_body),
    "reportMessage": Row(MEMBER, {"reason": "spam"}),
    "openDirectChannel": Row(
        LEADING, lambda scenario: {"userId": str(scenario.other_parent.user_id)}
    ),
    "saveGroup": Row(LEADING, {"name": "Bear den", "userIds": []}),
    "updateGroup": Row(LEADING, {"name": "Derby crew"}),
    "takeOverGroup": Row(LEADING),
    "deleteGroup": Row(LEADING),
    "admitHouseholds": Row(LEADING, {"ids": [str(uuid4())]}),
    "deleteMessage": Row(LEADING),
    # Pins and polls
    "getNoticeBoard": Row(MEMBER),
    "castBallot": Row(MEMBER, {"optionIndexes": [0]}, path_overrides=POLL_PATH),
    "castHouseholdBallot": Row(
        LEADING, {"optionIndexes": [0]}, path_overrides=POLL_PATH | UNREGISTERED_PATH
    ),
    "setPollClosed": Row(LEADING, {"isClosedEarly": True}, path_overrides=POLL_PATH),
    "setMessagePinned": Row(LEADING, {"isPinned": True}, path_overrides=POLL_PATH),
    # Notifications
    "listNotifications": Row(ADULT),
    "markNotificationsRead": Row(ADULT, {"ids": [str(uuid4())]}),
    # Notices
    "getNotices": Row(LEADING),
    "recordReceipts": Row(MEMBER, lambda scenario: {"ids": [str(scenario.notice.id)]}),
    "setToldMarks": Row(
        LEADING, lambda scenario: {"noticeIds": [str(scenario.notice.id)], "isTold": True}
    ),
    # Library
    "getLibraryOverview": Row(PUBLIC),
    "searchLibrary": Row(PUBLIC, query={"kinds": ["activity"], "sort": "rating"}),
    "getLibraryItem": Row(PUBLIC),
    "shareLibraryItem": Row(ADULT, CONTENT, path_overrides={"itemId": uuid4()}),
    "withdrawLibraryItem": Row(ADULT),
    "rateLibraryItem": Row(ADULT, {"stars": 5}),
    "reportLibraryItem": Row(ADULT, {"reason": "spam"}),
    "hideAuthor": Row(ADULT),
    "unhideAuthor": Row(ADULT),
}


def build_case(scenario, operation_id):
    """Returns the valid request of the operation's row, with the scenario's ids in its path."""
    operation = SCHEMA.find_operation_by_id(operation_id)
    row = OPERATIONS[operation_id]
    ids = {**_get_path_ids(scenario), **row.path_overrides}
    path_parameters = {name: str(ids[name]) for name in ids if f"{{{name}}}" in operation.path}
    if row.body is None:
        return operation.Case(path_parameters=path_parameters, query=row.query)
    body = row.body(scenario) if callable(row.body) else row.body
    return operation.Case(path_parameters=path_parameters, body=body)


def send_case(case, user):
    """Calls the application in process, through a transport that does not decompress."""
    headers = {**VERSION_HEADERS, "Accept-Encoding": "identity"}
    if user:
        headers["Authorization"] = f"Bearer {create_token(user)}"
    # These receivers would close the connection that holds the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    try:
        return case.call(app=APPLICATION, headers=headers)
    finally:
        for signal in (request_started, request_finished):
            signal.connect(close_old_connections)


def call_operation(scenario, operation_id, caller):
    with roll_back_writes():
        return send_case(build_case(scenario, operation_id), scenario.users_by_caller[caller])


@contextmanager
def roll_back_writes():
    with transaction.atomic():
        yield
        # Foreign keys are otherwise checked only by a commit.
        connection.check_constraints()
        transaction.set_rollback(True)


def _get_path_ids(scenario):
    return {
        "authorId": scenario.library_item.author_id,
        "channelId": scenario.group_message.channel_id,
        "claimId": scenario.claim.id,
        "columnId": scenario.checklist_column.id,
        "eventId": scenario.event.id,
        "householdId": scenario.other_parent.household_id,
        "itemId": scenario.library_item.id,
        "memberId": scenario.other_parent.id,
        "messageId": scenario.group_message.id,
        "packId": scenario.pack.id,
        "sheetId": scenario.claim.sheet_id,
        "userId": scenario.other_parent.user_id,
    }
