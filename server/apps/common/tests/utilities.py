import re
from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from asgiref.sync import async_to_sync
from django.core import mail
from django.db import connection, transaction

from apps.common.models import OutgoingEmail


def run_and_close_connection(function):
    try:
        return function()
    finally:
        connection.close()


def run_concurrently(*functions):
    """Start the functions at the same moment, each on its own database connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return run_and_close_connection(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def run_during_transaction(*, transaction_body, function):
    """Commit `transaction_body` only once `function` has ended or waits for its locks. Return `function`'s result."""
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            transaction_body()
            future = executor.submit(run_and_close_connection, function)
            while not future.done() and not is_blocking_another_connection():
                wait([future], timeout=0.01)
        return future.result()


def get_recipients(subject_text):
    """Return the addresses of the queued e-mails whose subject contains `subject_text`."""
    return sorted(OutgoingEmail.objects.filter(subject__contains=subject_text).values_list("recipient", flat=True))


def get_emailed_code(recipient):
    latest_email = [email for email in mail.outbox if email.to == [recipient]][-1]
    return re.search(r"^\d{6}$", latest_email.body, re.MULTILINE)[0]


def create_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


@async_to_sync
async def read_response_content(response):
    return b"".join([chunk async for chunk in response.streaming_content])
