import ssl

import pytest
import trustme

from civic_shelf.models import OutboxEmail
from tests.support.mail import ACCEPTED_REPLY
from tests.support.responses import list_values
from tests.support.servers import map_concurrently, wait_until

BOOK_TITLE = "The Opposition Handbook"


@pytest.fixture
def create_ready_hold(create_client, factory):
    """Return a function that queues a user, then has the borrower return the copy."""

    def queue_and_return(user):
        title, borrower = factory.create_title(title=BOOK_TITLE), factory.create_user()
        loan = factory.create_loan(borrower, title)
        factory.create_hold(user, title)
        return create_client(borrower).delete(f"/loans/{loan.id}")

    return queue_and_return


def list_recipients(mail_server):
    return [message["To"] for message in mail_server.messages]


def test_the_running_scheduler_emails_a_ready_hold(create_ready_hold, reader, mail_server, client):
    with client:
        create_ready_hold(reader)

        assert wait_until(lambda: list_recipients(mail_server)) == [reader.email]


def test_a_local_relay_may_have_an_untrusted_certificate(
    create_ready_hold, reader, mail_server, run_jobs
):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("relay.example.org").configure_cert(tls_context)
    mail_server.stop()
    mail_server.start(tls_context=tls_context)
    create_ready_hold(reader)

    run_jobs()

    assert list_recipients(mail_server) == [reader.email]


def test_the_email_does_not_name_the_book(create_ready_hold, reader, mail_server, run_jobs):
    create_ready_hold(reader)

    run_jobs()

    assert BOOK_TITLE not in mail_server.messages[0].as_string()


def test_the_queue_toggle_silences_the_email(create_ready_hold, factory, mail_server, run_jobs):
    create_ready_hold(factory.create_user(push_queue=False))

    run_jobs()

    assert mail_server.messages == []


def test_concurrent_schedulers_send_each_email_once(
    create_ready_hold, factory, mail_server, run_jobs
):
    users = [factory.create_user() for _ in range(3)]
    for user in users:
        create_ready_hold(user)

    map_concurrently(lambda _: run_jobs(), range(4))

    assert sorted(list_recipients(mail_server)) == sorted(user.email for user in users)


def test_a_mail_server_that_is_down_affects_neither_the_request_nor_the_inbox(
    create_ready_hold, reader, reader_client, mail_server, run_jobs
):
    mail_server.stop()

    response = create_ready_hold(reader)
    run_jobs()

    assert response.status_code == 204
    assert list_values(reader_client, "/notifications", "type") == ["queue"]


def test_an_email_is_sent_once_when_the_mail_server_recovers(
    create_ready_hold, reader, mail_server, run_jobs, clock
):
    mail_server.stop()
    create_ready_hold(reader)
    run_jobs()

    mail_server.start()
    for _ in range(2):
        clock.advance(minutes=10)
        run_jobs()

    assert list_recipients(mail_server) == [reader.email]


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("451 Try again later", 1), ("550 No such mailbox", 0)]
)
def test_only_a_temporary_refusal_is_retried(
    create_ready_hold, reader, mail_server, run_jobs, clock, reply, expected_count
):
    mail_server.recipient_reply = reply
    create_ready_hold(reader)
    run_jobs()

    mail_server.recipient_reply = ACCEPTED_REPLY
    clock.advance(seconds=10)
    run_jobs()

    assert len(mail_server.messages) == expected_count


def test_a_refusal_is_logged_without_the_recipient(
    create_ready_hold, reader, mail_server, run_jobs, caplog
):
    mail_server.recipient_reply = f"550 {reader.email} is unknown"
    create_ready_hold(reader)

    run_jobs()

    assert "SMTPRecipientsRefused" in caplog.text
    assert reader.email not in caplog.text


def test_an_email_is_dropped_once_its_hold_has_lapsed(
    create_ready_hold, reader, mail_server, run_jobs, clock, factory
):
    create_ready_hold(reader)
    clock.advance(hours=48)

    run_jobs()

    assert mail_server.messages == []
    assert factory.list_rows(OutboxEmail) == []
