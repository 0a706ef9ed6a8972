import os

# The process ID keeps concurrent test runs, and a running development server, apart.
os.environ["REDIS_KEY_PREFIX"] = f"handsel-test-{os.getpid()}"

from dev.settings import *

DATABASES["default"]["TEST"] = {"NAME": f"handsel_test_{os.getpid()}", "CHARSET": "UTF8", "TEMPLATE": "template0"}
CELERY_TASK_ALWAYS_EAGER = True
