"""Lending requests, as the app sends them."""

from uuid import uuid4


def borrow_title(client, title, loan_id=None, **options):
    body = {"id": str(loan_id or uuid4()), "titleId": str(title.id)}
    return client.post("/loans", json=body, **options)


def join_queue(client, title, hold_id=None):
    body = {"id": str(hold_id or uuid4()), "titleId": str(title.id)}
    return client.post("/holds", json=body)
