import subprocess
import sys

from tests.support.operations import OPENAPI_PATH

SCHEMATHESIS_COMMAND = [sys.executable, "-m", "schemathesis.cli"]
CONFIGURATION = """
seed = 1
warnings = false
suppress-health-check = ["all"]
headers = {{ Authorization = "{reader[Authorization]}" }}

[generation]
max-examples = 10
database = "none"

[checks]
enabled = false
not_a_server_error.enabled = true
status_code_conformance.enabled = true
content_type_conformance.enabled = true
response_headers_conformance.enabled = true
response_schema_conformance.enabled = true

[[operations]]
include-path-regex = "^/admin/"
headers = {{ Authorization = "{librarian[Authorization]}" }}

# Generated ids would only reach 404, so these operations get existing ones.
[[operations]]
exclude-method = "DELETE"
parameters = {{ {parameters} }}
"""


def test_generated_requests_get_documented_responses_and_no_5xx(
    start_server, factory, reader, librarian, path_values, tmp_path
):
    configuration = CONFIGURATION.format(
        reader=factory.create_headers(reader),
        librarian=factory.create_headers(librarian),
        parameters=", ".join(f'"path.{name}" = "{value}"' for name, value in path_values.items()),
    )
    (tmp_path / "schemathesis.toml").write_text(configuration)
    options = ["--url", start_server().url, "--phases", "fuzzing"]

    result = subprocess.run(
        [*SCHEMATHESIS_COMMAND, "run", OPENAPI_PATH, *options],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
