"""Hashing and encryption of the secrets that the database stores."""

import base64
import hashlib
import hmac

from cryptography.fernet import Fernet

from dropline.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key of SECRET_KEY that serves only `purpose`."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def hash_token(token: str) -> str:
    """Hash a random token. Its entropy makes a salt and a slow hash unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))
