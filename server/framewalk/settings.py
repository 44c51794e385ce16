import sys
from pathlib import Path
from typing import Annotated, Literal, NoReturn, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

HTTP_URL_PATTERN = r"^https?://\S+$"
MIN_SECRET_DISTINCT_CHARACTERS = 10
# Uvicorn restarts, without end, a worker that exits with any other code.
STARTUP_FAILURE_EXIT_CODE = 3


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def validate_database_url(url: str) -> str:
    try:
        make_url(url)
    except (ArgumentError, ValueError):
        # The exception's text can quote the password.
        raise ValueError("must have the form postgresql://user:password@host/name") from None
    return url


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    # Set this only here: a class with several bases takes the last one's configuration.
    model_config = SettingsConfigDict(
        env_ignore_empty=True,
        hide_input_in_errors=True,
        # S3_ACCESS_KEY_ID sets s3.access_key_id.
        env_nested_delimiter="_",
        env_nested_max_split=1,
    )


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


class S3Settings(BaseModel):
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"
    # None selects Amazon S3.
    endpoint_url: str | None = Field(default=None, pattern=HTTP_URL_PATTERN)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(validate_database_url)]
    # Each of the four scheduled jobs keeps a connection for its lock, and needs one more.
    database_pool_size: int = Field(default=10, ge=5)
    database_timeout_s: float = Field(default=10, gt=0)
    database_query_timeout_s: float = Field(default=60, gt=0)


class MediaSettings(EnvironmentSettings):
    media_directory: Path = Path("var/media")
    # Replaces media_directory when set.
    s3: S3Settings | None = None


class Settings(DatabaseSettings, MediaSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: Annotated[
        str, Field(pattern=HTTP_URL_PATTERN), AfterValidator(lambda url: url.rstrip("/"))
    ]
    mail_from: str = "Framewalk <no-reply@localhost>"
    live_broadcast_interval_s: float = Field(default=15, gt=0)
    apple_app_id: str | None = None
    android_package_name: str = "app.framewalk"
    android_certificate_fingerprints: Annotated[
        list[str], NoDecode, BeforeValidator(split_list)
    ] = []
    tiles_path: FilePath | None = None


class ProductionSettings(Settings, SmtpSettings):
    mail_from: str
    log_level: Literal["info", "warning", "error"] = "info"

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError("too repetitive; generate one with `openssl rand -hex 32`")
        return secret


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Exit with one line for each environment variable that is missing or invalid."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [
            f"{'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        reject_settings(*lines)


def reject_settings(*reasons: str) -> NoReturn:
    print("Invalid settings", *reasons, sep="\n", file=sys.stderr)
    sys.exit(STARTUP_FAILURE_EXIT_CODE)
