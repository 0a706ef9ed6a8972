from apps.attachments.models import Attachment
from apps.attachments.pdf_subprocess import run_pdf_script
from apps.attachments.storage import open_verified_copy
from apps.signing.models import SealMode


def determine_seal_mode(attachment: Attachment) -> SealMode:
    """Try a seal now, so that no document turns out to be unsealable after people have signed it."""
    with open_verified_copy(attachment) as file:
        return SealMode(run_pdf_script("apps.signing.sealing.trial_script", "find_seal_mode", path=file.name))
