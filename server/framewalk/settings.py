from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    media_directory: Path = Path("var/media")
