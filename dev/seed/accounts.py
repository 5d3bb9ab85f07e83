import json
from datetime import datetime, timedelta
from pathlib import Path
from secrets import token_hex
from uuid import UUID

from sqlalchemy.orm import Session

from civic_shelf.accounts.service import create_user
from civic_shelf.auth.passwords import hash_password
from civic_shelf.models import Role

LOGINS_PATH = Path(__file__).parents[1] / "logins.json"
# These accounts only fill the queues and the chart. Nobody signs in to them.
MEMBER_NAMES = [f"member{number}" for number in range(1, 25)]
ACCOUNT_AGE = timedelta(days=60)
BCRYPT_ROUNDS = 4


def create_accounts(session: Session, now: datetime) -> dict[str, UUID]:
    """Return the user ids, keyed by the local part of each email."""
    logins = json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
    logins += [
        {"label": f"Member {number}", "email": f"{name}@example.org", "password": token_hex()}
        for number, name in enumerate(MEMBER_NAMES, start=1)
    ]
    user_ids = {}
    for login in logins:
        name = login["email"].partition("@")[0]
        user_ids[name] = create_user(
            session,
            email=login["email"],
            password_hash=hash_password(login["password"], BCRYPT_ROUNDS),
            display_name=login["label"],
            role=Role.LIBRARIAN if name == "librarian" else Role.READER,
            now=now - ACCOUNT_AGE,
        ).id
    return user_ids
