from checkout.sync import checklists, configuration, point_checks, templates, updates

__all__ = ["checklists", "configuration", "point_checks", "templates", "updates"]
