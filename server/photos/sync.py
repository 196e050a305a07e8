from photos.models import Photo
from sync.registry import register_table

register_table("photos", Photo, fields=["owner_type", "owner_id", "taken_by_id", "taken_at"])
