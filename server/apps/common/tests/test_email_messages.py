from apps.common.email_messages import build_email_message
from apps.common.public_pages import build_app_link


def render_html(body):
    message = build_email_message(recipient="ana@example.com", language="en", subject="Hello", body=body)
    return message.alternatives[0].content


def test_text_is_escaped():
    assert "&lt;b&gt;Northwind" in render_html("<b>Northwind")


def test_app_link_becomes_a_button():
    link = build_app_link("documents/42")

    assert f'href="{link}"' in render_html(f"Read it:\n{link}")


def test_other_url_stays_text():
    assert "<div>https://other.example/app/documents</div>" in render_html("https://other.example/app/documents")
