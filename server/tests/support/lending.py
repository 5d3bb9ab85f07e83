"""Lending requests, as the app sends them."""

from uuid import uuid4


def borrow_title(client, title, loan_id=None, **options):
    body = {"id": str(loan_id or uuid4()), "titleId": str(title.id)}
    return client.post("/loans", json=body, **options)


def join_queue(client, title, hold_id=None, **options):
    body = {"id": str(hold_id or uuid4()), "titleId": str(title.id)}
    return client.post("/holds", json=body, **options)


def list_items(client, path):
    return client.get(path).raise_for_status().json()["items"]


def list_values(client, path, field_name):
    return [item[field_name] for item in list_items(client, path)]


def get_error(response):
    return response.status_code, response.json().get("code")
