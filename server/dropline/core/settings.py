"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "dropline:"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    storage_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True
    smtp_tls: bool = False
    mail_from: str

    # The operator, as invoices name it. The bank details are a JSON object of labels and values.
    billing_company_name: str = "Dropline"
    billing_company_address: str = ""
    billing_bank_details: dict[str, str] = {}
    billing_email: str | None = None

    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None

    tiles_path: Path | None = None
    tile_url_template: str | None = None
    tile_attribution: str = "© OpenStreetMap contributors"

    @field_validator("public_url", "storage_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")
