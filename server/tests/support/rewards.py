from uuid import uuid4

from civic_shelf.models import PointEntry, PointReason, Reward


def create_reward(factory, **fields):
    defaults = {"name": "Canvas book bag", "cost": 50, "stock": 3}
    return factory.insert_row(Reward(**defaults | fields))


def create_point_entry(factory, user, **fields):
    defaults = {
        "delta": 5,
        "reason": PointReason.BORROW,
        "ref_id": uuid4(),
        "subject": "Civic Primer",
        "created_at": user.created_at,
    }
    return factory.insert_row(PointEntry(user_id=user.id, **defaults | fields))


def create_user_with_points(factory, points_balance, **fields):
    user = factory.create_user(points_balance=points_balance, **fields)
    create_point_entry(factory, user, delta=points_balance)
    return user


def post_redemption(client, reward, redemption_id=None, headers=None):
    body = {"id": str(redemption_id or uuid4()), "rewardId": str(reward.id)}
    return client.post("/redemptions", json=body, headers=headers)
