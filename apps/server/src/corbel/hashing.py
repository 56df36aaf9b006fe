"""Keyed hashes, for values with too little entropy to store under a plain hash."""

import hmac

from corbel.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
