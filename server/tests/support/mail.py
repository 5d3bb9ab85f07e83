"""A real SMTP server on a loopback port."""

from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.servers import TIMEOUT_SECONDS, find_free_port

ACCEPTED_REPLY = "250 OK"


class MailServer:
    host = "127.0.0.1"

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = ACCEPTED_REPLY
        self._controller = None

    def start(self, **options):
        self._controller = Controller(
            self,
            self.host,
            self.port,
            server_hostname="localhost",
            ready_timeout=TIMEOUT_SECONDS,
            **options,
        )
        self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return ACCEPTED_REPLY
