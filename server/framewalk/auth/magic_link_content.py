"""The mail that carries a magic link, and the page that the link opens in a browser."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import urlencode

from email_validator import validate_email
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from framewalk.pages.rendering import render_link_page
from framewalk.settings import Settings

_TEMPLATES = Environment(
    loader=PackageLoader("framewalk.auth"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_magic_link_message(
    settings: Settings, *, email: str, token: str, lifetime: timedelta
) -> EmailMessage:
    context = {
        "url": f"{settings.public_url}/{_build_link_path(token)}",
        "lifetime_minutes": lifetime // timedelta(minutes=1),
    }
    _, sender_address = parseaddr(settings.mail_from)
    message = EmailMessage()
    message["Subject"] = "Your Framewalk sign-in link"
    message["From"] = settings.mail_from
    # Many SMTP servers accept an international domain only in its ASCII form.
    message["To"] = validate_email(email, check_deliverability=False).ascii_email or email
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(_TEMPLATES.get_template("mail.txt").render(context))
    message.add_alternative(_TEMPLATES.get_template("mail.html").render(context), subtype="html")
    return message


def render_magic_link_page(token: str) -> HTMLResponse:
    return render_link_page(
        title="One tap to sign in",
        message="Finish signing in inside the app. On a computer? Open this email on your phone.",
        app_path=_build_link_path(token),
    )


def _build_link_path(token: str) -> str:
    return f"auth/magic?{urlencode({'token': token})}"
