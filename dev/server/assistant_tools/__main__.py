"""Entry point of check:assistant."""

import os

import django

os.environ["DJANGO_SETTINGS_MODULE"] = "config.tests.settings"
django.setup()

# Modules that import models load only after django.setup().
from assistant_tools.check import run_check  # noqa: E402

run_check()
