from django.urls import include, path

urlpatterns = [
    path("", include("apps.common.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.attachments.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.chats.urls")),
    path("", include("apps.contacts.urls")),
    path("", include("apps.search.urls")),
    path("", include("apps.signing.urls")),
    path("", include("apps.market.urls")),
    path("", include("apps.crm.urls")),
    path("", include("apps.orders.urls")),
    path("", include("apps.moderation.urls")),
    path("", include("apps.privacy.urls")),
]

handler404 = "apps.common.exception_handler.handle_unknown_route"
handler500 = "apps.common.exception_handler.handle_server_error"
