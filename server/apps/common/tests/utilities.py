import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from asgiref.sync import async_to_sync
from django.core import mail
from django.db import connection


def run_concurrently(*functions):
    """Start the functions at the same moment, each on its own database connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def get_emailed_code(recipient):
    latest_email = [email for email in mail.outbox if email.to == [recipient]][-1]
    return re.search(r"^\d{6}$", latest_email.body, re.MULTILINE)[0]


def create_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


@async_to_sync
async def read_response_content(response):
    return b"".join([chunk async for chunk in response.streaming_content])
