from denlight.sync.record_types import RECORD_TYPES

# The model fields that families see, or that select or order what they see. Every other field of
# a planning record is private, including any that is added later.
FAMILY_FIELDS = {
    "den": ["kindergarten_year", "label", "crossed_over_on", "merged_into"],
    "event": [
        "type",
        "title",
        "start",
        "end",
        "is_all_day",
        "location",
        "den_ids",
        "family_details",
        "reply_by_days",
        "question",
        "packing_list",
        "canceled_at",
        "cancel_reason",
    ],
    "signupSheet": ["event", "item", "cap", "start_offset_minutes", "minutes", "asks_contribution"],
    "checklist": ["event", "title"],
    # test_privacy.py covers the columns that are not for families, and other households' checks.
    "checklistColumn": [
        "checklist",
        "order",
        "name",
        "is_for_families",
        "family_label",
        "checked_household_ids",
    ],
    "meeting": ["event", "title", "start_offset_minutes", "published_at"],
    "block": ["meeting", "order", "type", "title", "minutes"],
}


def list_private_fields(record_type):
    visible_names = {"id", "pack", "revision", *FAMILY_FIELDS.get(record_type, [])}
    model = RECORD_TYPES[record_type].objects.model
    return [field for field in model._meta.fields if field.name not in visible_names]
