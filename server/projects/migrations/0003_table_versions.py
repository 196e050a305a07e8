from django.db import migrations, models


def mark_every_table_as_changed(apps, schema_editor):
    table_names = [model._meta.db_table for model in apps.get_models() if hasattr(model, "is_deleted")]
    for project in apps.get_model("projects", "Project").objects.all():
        project.table_versions = dict.fromkeys(table_names, project.latest_version)
        project.save(update_fields=["table_versions"])


class Migration(migrations.Migration):
    dependencies = [("projects", "0002_invitation")]

    operations = [
        migrations.AddField(
            model_name="project",
            name="table_versions",
            field=models.JSONField(default=dict, editable=False),
        ),
        migrations.RunPython(mark_every_table_as_changed, migrations.RunPython.noop),
    ]
