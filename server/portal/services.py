from datetime import datetime, timedelta

from accounts.models import User
from portal.models import LastSync

LAST_SYNC_WRITE_INTERVAL = timedelta(minutes=1)


def record_last_sync(*, user: User, synced_at: datetime) -> None:
    """Store `synced_at`, unless the stored time is less than LAST_SYNC_WRITE_INTERVAL older."""
    if not LastSync.objects.filter(user=user, synced_at__gt=synced_at - LAST_SYNC_WRITE_INTERVAL).exists():
        LastSync.objects.update_or_create(user=user, defaults={"synced_at": synced_at})
