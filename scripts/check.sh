#!/usr/bin/env bash
# Formatting, lint and type checks, and that the migrations and generated files are current.
set -euo pipefail

run_in_server() { poetry -C server run "$@"; }

# The extension's tsconfig extends one that this writes. The address is not used.
WXT_API_URL=http://127.0.0.1:8000 wxt prepare extension

prettier --check .
eslint --max-warnings 0 .
tsc
tsc --project extension

run_in_server ruff format --check . ../dev
run_in_server ruff check . ../dev
run_in_server mypy
run_in_server lint-imports
run_in_server pytest --quiet tests/test_migrations.py

generated_files=(server/openapi.json common/api/schema.generated.ts)
checksums=$(cksum "${generated_files[@]}")
npm run --silent generate:api
if [[ $(cksum "${generated_files[@]}") != "$checksums" ]]; then
  echo "${generated_files[*]} were stale and have been regenerated; commit them." >&2
  exit 1
fi
