"""The API with its clock started at CLOCK_TIME, for the browser tests that span months."""

import os
from datetime import datetime

from dealerlane.core.clock import set_current_time
from dealerlane.main import app

__all__ = ["app"]

set_current_time(datetime.fromisoformat(os.environ["CLOCK_TIME"]))
