from dataclasses import dataclass
from email.message import EmailMessage

import aiosmtplib

from framewalk.errors import ServiceUnavailableError
from framewalk.settings import SmtpSettings

SMTP_TIMEOUT_S = 10


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_message(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can quote the recipient, which must stay out of the logs.
            raise ServiceUnavailableError(f"SMTP failed with {type(error).__name__}") from None
