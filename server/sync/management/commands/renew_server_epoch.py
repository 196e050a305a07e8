from typing import Any

from django.core.management import BaseCommand

from sync.models import ServerEpoch


class Command(BaseCommand):
    help = "Makes devices resend their recent work and pull everything. Run it after every restore."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"The server epoch is now {ServerEpoch.objects.create().value}.")
