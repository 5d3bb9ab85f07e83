"""Extraction of the `file` field from a multipart stream.

Starlette's form parser spools to the system's temporary directory, which is often in memory.
"""

from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from civic_shelf.errors import InvalidFieldsError


class FileFieldDecoder:
    def __init__(self, boundary: bytes) -> None:
        self.file_name: str | None = None
        self.is_complete = False
        self._is_in_file = False
        self._header = bytearray()
        self._content: list[bytes] = []
        try:
            self._parser = MultipartParser(
                boundary,
                {
                    "on_header_value": self._append_header,
                    "on_header_end": self._end_header,
                    "on_part_data": self._append_content,
                    "on_part_end": self._end_part,
                },
            )
        except FormParserError as error:
            raise InvalidFieldsError({"file": f"invalid multipart boundary: {error}"}) from error

    def decode_chunk(self, chunk: bytes) -> bytes:
        """Return the bytes of `chunk` that belong to the first `file` field."""
        try:
            self._parser.write(chunk)
        except ValueError as error:
            raise InvalidFieldsError({"file": "malformed multipart body"}) from error
        content, self._content = self._content, []
        return b"".join(content)

    def _append_header(self, data: bytes, start: int, end: int) -> None:
        self._header += data[start:end]

    def _end_header(self) -> None:
        disposition, options = parse_options_header(bytes(self._header))
        self._header.clear()
        if disposition == b"form-data" and options.get(b"name") == b"file" and not self.is_complete:
            self._is_in_file = True
            self.file_name = options.get(b"filename", b"").decode(errors="replace")

    def _append_content(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file:
            self._content.append(data[start:end])

    def _end_part(self) -> None:
        self.is_complete |= self._is_in_file
        self._is_in_file = False
