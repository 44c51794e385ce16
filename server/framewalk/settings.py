from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, FilePath, SecretStr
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


class S3Settings(BaseModel):
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"
    # None selects Amazon S3.
    endpoint_url: str | None = None


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    # S3_ACCESS_KEY_ID sets s3.access_key_id.
    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    mail_from: str = "Framewalk <no-reply@localhost>"
    media_directory: Path = Path("var/media")
    # Replaces media_directory when set.
    s3: S3Settings | None = None
    tiles_path: FilePath | None = None
