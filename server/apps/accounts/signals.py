"""Signals through which higher layers learn of account changes, inside the changing transaction."""

from django.dispatch import Signal

# Both carry `identifier`.
identifier_verified = Signal()
identifier_removed = Signal()

# Carries `user`.
profile_updated = Signal()
