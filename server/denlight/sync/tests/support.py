from tests.clients import build_change

BLOCK_VALUES = {"order": 0, "type": "other", "title": "Game", "minutes": 10}


def build_block_create(meeting, record_id=None, base_revision=0, **values):
    values = {**BLOCK_VALUES, "meetingId": meeting.id, **values}
    return build_change("create", "block", record_id, values=values, baseRevision=base_revision)


def build_update(record, **values):
    """The base values are those of `record`, which represents what the phone showed."""
    base_values = {name: getattr(record, name) for name in values}
    type_name = record._meta.model_name
    return build_change("update", type_name, record.id, values=values, baseValues=base_values)


def build_delete(record, base_revision=None):
    revision = base_revision or record.revision
    return build_change("delete", record._meta.model_name, record.id, baseRevision=revision)
