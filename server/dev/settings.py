"""Settings of a developer's machine. Environment variables override the addresses."""

import os
from pathlib import Path

from pydantic import Field, SecretStr

from dropline.core.auth_policy import AuthPolicy
from dropline.core.destinations import DestinationPolicy
from dropline.core.runtime import Runtime
from dropline.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
APP_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
DATA_DIRECTORY = APP_DEV_DIRECTORY / "data"
DEMO_ADDRESSES_PATH = DATA_DIRECTORY / "montevideo-centre-addresses.csv.gz"
API_PORT = int(os.environ.get("API_PORT", "8000"))


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/dropline"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("placeholder-secret-key-for-development")
    public_url: str = f"http://localhost:{API_PORT}"
    storage_url: str = str(SERVER_DIRECTORY / "var" / "files")
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_starttls: bool = False
    mail_from: str = "dropline@example.com"
    billing_company_name: str = "Dropline Demo S.A."
    billing_company_address: str = "Calle Ejemplo 100\nMontevideo, Uruguay"
    billing_bank_details: dict[str, str] = Field(
        default={
            "Bank": "Demo Bank (not a real account)",
            "Account holder": "Dropline Demo S.A.",
            "Account number": "000-000000-001",
        }
    )
    tiles_path: Path | None = DATA_DIRECTORY / "montevideo.mbtiles"


def create_dev_runtime(settings: Settings) -> Runtime:
    return Runtime(
        settings,
        # End-to-end tests sign up many businesses from one address.
        auth_policy=AuthPolicy(throttles_client_addresses=False),
        destination_policy=DestinationPolicy(allows_loopback=True),
    )
