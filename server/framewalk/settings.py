from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    mail_from: str = "Framewalk <no-reply@localhost>"
    media_directory: Path = Path("var/media")
