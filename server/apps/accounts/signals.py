"""Signals through which higher layers learn of account changes."""

from django.dispatch import Signal

# Both carry `identifier`, and are sent inside the changing transaction.
identifier_verified = Signal()
identifier_removed = Signal()

# Carries `user`. The worker sends it after a change of the name or the company.
profile_updated = Signal()
