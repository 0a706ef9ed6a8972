import os

from celery import Celery

from apps.common.periodic_tasks import BEAT_SCHEDULE

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

celery_app = Celery("handsel")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.conf.beat_schedule = BEAT_SCHEDULE
celery_app.autodiscover_tasks()
