from typing import Any

from django.core.management import BaseCommand

from accounts.models import User
from devtools.demo import create_scenario
from devtools.demo.team import PASSWORD, TEAM_MEMBERS

EMAIL_DOMAIN = "ringout.test"


class Command(BaseCommand):
    help = "Loads the demo building once, and prints the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.filter(email=f"lead@{EMAIL_DOMAIN}").exists():
            team, _ = create_scenario("demo", email_domain=EMAIL_DOMAIN)
            User.objects.filter(id=team["lead"].id).update(is_staff=True, is_superuser=True)
        for login, (display_name, role) in TEAM_MEMBERS.items():
            self.stdout.write(f"  {login + '@' + EMAIL_DOMAIN:<26} {PASSWORD}   {display_name}, {role}")
