from hashlib import sha256
from pathlib import Path

from apps.attachments.pdf_subprocess import run_pdf_script

SCRIPT_RESULTS = {}


def run_cached_pdf_script(module_name, function_name, *, path):
    """Run a script whose result depends only on the bytes at `path`, once for each content."""
    key = (module_name, function_name, sha256(Path(path).read_bytes()).digest())
    if key not in SCRIPT_RESULTS:
        SCRIPT_RESULTS[key] = run_pdf_script(module_name, function_name, path=path)
    return SCRIPT_RESULTS[key]
