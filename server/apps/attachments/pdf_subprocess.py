import json
import subprocess
import sys
from threading import BoundedSemaphore
from typing import Any

from django.conf import settings
from django.db import connection

from apps.attachments.errors import PdfProcessingError

SCRIPT_TIMEOUT_SECONDS = 20
SUBPROCESS_SLOTS = BoundedSemaphore(4)


def run_pdf_script(module_name: str, function_name: str, **arguments: object) -> Any:
    """Call a function of a PDF script in a subprocess, so that a hang or a crash raises `PdfProcessingError`."""
    # Slow files would otherwise hold every connection of the pool.
    if not connection.in_atomic_block:
        connection.close()

    with SUBPROCESS_SLOTS:
        try:
            process = subprocess.run(
                [sys.executable, "-m", module_name, function_name],
                input=json.dumps(arguments).encode(),
                cwd=settings.BASE_DIR,
                capture_output=True,
                check=True,
                timeout=SCRIPT_TIMEOUT_SECONDS,
            )
        except subprocess.SubprocessError as error:
            raise PdfProcessingError(f"{module_name}.{function_name} failed with {type(error).__name__}.") from error
    return json.loads(process.stdout)
