"""Where a deleted account's name, addresses and numbers remain."""

import pytest

from apps.common.tasks import send_outgoing_emails
from apps.moderation.models import Report, ReportResolution
from apps.moderation.services.reports import close_report
from apps.privacy.tasks import build_exports
from apps.privacy.tests.factories import PHONE_NUMBER, SECONDARY_EMAIL, use_every_feature
from apps.privacy.tests.residue import find_storage_directories, find_tables
from apps.privacy.tests.utilities import run_deletion
from apps.signing.models import SignatureDocument

IDENTIFIERS_UNUSED_FOR_SIGNING = [SECONDARY_EMAIL, PHONE_NUMBER.removeprefix("+1")]
PERSONAL_TERMS = ["Zuleika", "Quintanar", "Xochitl", *IDENTIFIERS_UNUSED_FOR_SIGNING]

SIGNING_EVIDENCE_TABLES = {"signing_auditevent", "signing_signaturedocument", "signing_signaturerequest"}


@pytest.fixture(autouse=True)
def _delete_account_that_used_every_feature(api_client, user, peer):
    use_every_feature(user, peer)
    api_client.post("/me/export")
    build_exports()
    run_deletion(user, erases_messages=True)
    # The other party's e-mail with the signed copy is not dropped.
    send_outgoing_emails()


def test_rows_name_the_account_only_in_signing_evidence_client_cards_and_open_reports():
    assert find_tables(PERSONAL_TERMS) == SIGNING_EVIDENCE_TABLES | {"crm_client", "moderation_report"}


def test_files_name_the_account_only_in_the_signed_copy_and_certificate():
    document = SignatureDocument.objects.get(status="completed")

    expected_directories = {document.sealed_file.storage_directory, document.certificate_file.storage_directory}
    assert find_storage_directories(PERSONAL_TERMS) == expected_directories


def test_identifiers_that_signed_nothing_remain_nowhere():
    assert find_tables(IDENTIFIERS_UNUSED_FOR_SIGNING) == set()
    assert find_storage_directories(IDENTIFIERS_UNUSED_FOR_SIGNING) == set()


def test_closing_the_report_erases_its_copy_of_the_name(user):
    close_report(report_id=Report.objects.get(reported_user=user).id, resolution=ReportResolution.DISMISSED)

    assert "moderation_report" not in find_tables(PERSONAL_TERMS)
