import json
from argparse import ArgumentParser
from importlib import import_module
from pathlib import Path
from typing import Any

from django.apps import apps
from django.core.management import BaseCommand
from django.utils.module_loading import module_has_submodule
from drf_spectacular.settings import spectacular_settings

from denlight.common.response_enums import format_response_enums
from denlight.sync.record_types import RECORD_TYPES, REFERENCES

HEADER = "// Generated from the server by `npm run generate:api`. Do not edit.\n\n"


class Command(BaseCommand):
    help = "Writes the limits and the record types' sync rules as TypeScript modules."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, output_directory: Path, **options: Any) -> None:
        (output_directory / "limits.ts").write_text(HEADER + _format_limits())
        (output_directory / "recordRules.ts").write_text(HEADER + _format_record_rules())
        document = spectacular_settings.DEFAULT_GENERATOR_CLASS().get_schema(public=True)
        (output_directory / "responseEnums.ts").write_text(HEADER + format_response_enums(document))


def _format_limits() -> str:
    modules = [
        import_module(f"{app.name}.limits")
        for app in apps.get_app_configs()
        if module_has_submodule(app.module, "limits")
    ]
    limits = [item for module in modules for item in vars(module).items() if item[0].isupper()]
    return "".join(f"export const {name} = {value}\n" for name, value in sorted(limits))


def _format_record_rules() -> str:
    rules = {
        name: {
            "countLimit": {
                "maxCount": record_type.count_limit.max_count,
                "per": record_type.count_limit.per,
            },
            "fieldGroups": record_type.field_groups,
            "lastWriteFields": record_type.last_write_fields,
            "longTextLimits": record_type.long_text_limits,
            "setFields": record_type.set_fields,
        }
        for name, record_type in RECORD_TYPES.items()
    }
    references = [
        {
            "from": reference.from_type,
            "field": reference.field_name,
            "to": reference.to_type,
            "onDelete": reference.on_delete,
            "sharesId": reference.shares_id,
        }
        for reference in REFERENCES
    ]
    return (
        f"export const RECORD_RULES = {json.dumps(rules, indent=2)} as const\n\n"
        f"export const REFERENCES = {json.dumps(references, indent=2)} as const\n"
    )
