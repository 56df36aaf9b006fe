"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: str
    media_directory: Path
    mail_from: str
    smtp_host: str
    smtp_port: int
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        is_https = url.scheme == "https" and url.hostname is not None
        is_loopback = url.scheme == "http" and url.hostname in LOOPBACK_HOSTS
        if not (is_https or is_loopback):
            raise ValueError("must be an https:// URL unless its host is loopback")
        return public_url.rstrip("/")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with each invalid setting's name and without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings:\n" + "\n".join(lines)) from None
