def calculate_percent(*, completed_count: int, total_count: int) -> int | None:
    """Round down, so that 100 means finished. Return None when `total_count` is 0."""
    return completed_count * 100 // total_count if total_count else None
