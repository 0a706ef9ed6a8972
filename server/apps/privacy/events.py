from apps.common.events import declare_server_event
from apps.privacy.serializers import DataExportSerializer, DeletedAccountSerializer

ACCOUNT_DELETED = declare_server_event("account.deleted", DeletedAccountSerializer)
EXPORT_UPDATED = declare_server_event("export.updated", DataExportSerializer)
