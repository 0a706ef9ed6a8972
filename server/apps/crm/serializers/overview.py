from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer


class CrmOverviewQuerySerializer(CamelCaseSerializer):
    due_before = serializers.DateTimeField(help_text="The end of the day on the phone.")


class CrmOverviewSerializer(CamelCaseSerializer):
    client_count = serializers.IntegerField()
    open_deal_count = serializers.IntegerField()
    due_task_count = serializers.IntegerField()
