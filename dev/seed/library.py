from sqlalchemy import select

from civic_shelf.circulation.jobs import recalculate_overdue_queues, send_due_reminders
from civic_shelf.context import AppContext
from civic_shelf.models import User
from dev.seed.accounts import create_accounts
from dev.seed.catalog import add_sample_books
from dev.seed.events import add_events
from dev.seed.history import list_lending_actions
from dev.seed.rewards import add_rewards, generate_redemption_actions
from dev.seed.timeline import replay_actions


def seed_library(context: AppContext) -> None:
    """Fill a library that has no account. Any other library stays as it is."""
    now = context.get_now()
    with context.database.begin_write() as session:
        if session.scalar(select(User.id).limit(1)):
            print(f"Keeping the existing data. Delete {context.settings.data_directory} to reseed.")
            return
        user_ids = create_accounts(session, now)

    title_ids = add_sample_books(context)
    actions = add_events(context) + list_lending_actions(user_ids, title_ids)
    with context.database.begin_write() as session:
        actions += generate_redemption_actions(user_ids, add_rewards(session))
        replay_actions(session, actions, now)
    recalculate_overdue_queues(context)
    send_due_reminders(context)
    print(f"Seeded {len(title_ids)} books and {len(user_ids)} accounts.")
