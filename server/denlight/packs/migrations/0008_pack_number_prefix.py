import re

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

NUMBER_PREFIX_PATTERN = re.compile(r"^(pack\s*)*(#|no\.?)?\s*(?=\d)|^pack\s+", re.IGNORECASE)


def remove_number_prefixes(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    packs = apps.get_model("packs", "Pack").objects
    for pack_id, number in packs.exclude(number__regex=r"^\d").values_list("id", "number"):
        packs.filter(id=pack_id).update(number=NUMBER_PREFIX_PATTERN.sub("", number))


class Migration(migrations.Migration):
    dependencies = [("packs", "0007_den_admission")]

    operations = [migrations.RunPython(remove_number_prefixes, migrations.RunPython.noop)]
