from checkout.sync import checklists, configuration, point_checks

__all__ = ["checklists", "configuration", "point_checks"]
