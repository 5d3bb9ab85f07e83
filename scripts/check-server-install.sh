#!/usr/bin/env bash
# Installs the server outside the checkout, from a wheel and from a git URL (the last commit).
# Each installation must migrate, import a sample book and serve, without the dev dependencies.
set -euo pipefail

project_root=$(cd "$(dirname "$0")/.." && pwd)
project_python=$project_root/server/.venv/bin/python
work_directory=$(mktemp -d)
server_pid=

stop_server() {
  if [[ -n $server_pid ]]; then
    kill "$server_pid"
    wait "$server_pid"
    server_pid=
  fi
}
trap 'stop_server || true; rm -rf "$work_directory"' EXIT

check_installation() {
  local name=$1 requirement=$2 port
  export CIVIC_SHELF_DATA_DIRECTORY=$work_directory/data-$name
  port=$(venv/bin/python -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])')

  venv/bin/pip install --quiet "$requirement"
  venv/bin/civic-shelf migrate
  venv/bin/civic-shelf import-titles books --category Samples
  venv/bin/civic-shelf serve --port "$port" --workers 2 &
  server_pid=$!
  curl --fail --silent --noproxy '*' --output /dev/null --max-time 60 \
    --retry 60 --retry-delay 1 --retry-connrefused "http://127.0.0.1:$port/health"
  stop_server
  # The dependencies stay installed, so the next check does not fetch them again.
  venv/bin/pip uninstall --quiet --yes civic-shelf
  echo "The $name installation migrates, imports and serves."
}

cd "$project_root"
"$project_python" -m dev.books "$work_directory/samples"
poetry -C "$project_root/server" build --format wheel --output "$work_directory/dist"

cd "$work_directory"
mkdir books
mv samples/know-your-rights.pdf samples/your-first-vote.epub books
"$project_python" -m venv venv
unset "${!CIVIC_SHELF_@}"
export CIVIC_SHELF_SECRET_KEY=a-secret-key-for-the-installation-check

check_installation wheel dist/civic_shelf-*.whl
check_installation git "git+file://$project_root#subdirectory=server"
