from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0004_name_change_job"),
        ("attachments", "0002_index_sha256"),
        ("chats", "0003_groups_and_quick_replies"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                condition=models.Q(("deleted", False), ("event_type", "")), fields=["sender"], name="message_authored"
            ),
        ),
    ]
