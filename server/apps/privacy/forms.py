from django import forms

from apps.accounts.services.verification import CODE_LENGTH


class DeletionRequestForm(forms.Form):
    email = forms.EmailField(max_length=254)

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()


class DeletionConfirmationForm(DeletionRequestForm):
    challenge_id = forms.UUIDField()
    code = forms.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$", strip=True)
    erases_messages = forms.BooleanField(required=False)
