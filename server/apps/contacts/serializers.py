from apps.accounts.serializers import UserSerializer
from apps.common.serializers import CamelCaseSerializer, EmailAddressField


class EmailLookupSerializer(CamelCaseSerializer):
    email = EmailAddressField()


class EmailLookupResultSerializer(CamelCaseSerializer):
    user = UserSerializer(allow_null=True)
