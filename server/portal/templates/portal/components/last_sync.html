{% load portal %}{% if teammate.user.last_sync %}Synced {{ teammate.user.last_sync.synced_at|relative_time }}{% else %}Never synced{% endif %}
