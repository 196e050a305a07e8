from django.db import migrations


def create_app_client(apps, schema_editor):
    apps.get_model("allauth_idp_oidc", "Client").objects.create(
        id="ringout-app",
        name="Ringout",
        type="public",
        scopes="email",
        grant_types="authorization_code",
        response_types="code",
        redirect_uris="com.ringout.app://oauth/callback",
        skip_consent=True,
    )


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial"), ("allauth_idp_oidc", "0001_initial")]

    operations = [migrations.RunPython(create_app_client, migrations.RunPython.noop)]
