from checkout.sync import checklists, configuration, deletions, point_checks, templates, updates

__all__ = ["checklists", "configuration", "deletions", "point_checks", "templates", "updates"]
