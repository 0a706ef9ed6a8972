import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('accounts', '0002_identifier_value_hash'),
    ]

    operations = [
        migrations.AddField(
            model_name='verificationchallenge',
            name='user',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='verification_challenges', to='accounts.user'),
        ),
    ]
