"""Settings for development and tests."""

from pathlib import Path

from pydantic import SecretStr

from corbel.settings import Settings


def build_settings(database_url: str, media_directory: Path, port: int) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-secret-key-never-used-in-production"),
        public_url=f"http://localhost:{port}",
        media_directory=media_directory,
        mail_from="Corbel <corbel@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=1025,
        smtp_security="none",
    )
