from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("library", "0004_plan_block_details")]

    operations = [
        migrations.RemoveConstraint(model_name="itemreport", name="one_item_report_per_user")
    ]
