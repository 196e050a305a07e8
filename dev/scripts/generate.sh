#!/usr/bin/env bash
# Rewrites every generated file from its source.
set -euo pipefail
cd "$(dirname "$0")/../.."

uv run --directory server python manage.py spectacular --settings config.tests.settings \
  --validate --fail-on-warn --file openapi.yaml
npx openapi-typescript server/openapi.yaml --default-non-nullable false \
  --output src/shared/api/generated/schema.ts
npx drizzle-kit generate
npx tailwindcss --config server/styles/tailwind.config.js --input server/styles/ringout.css \
  --output server/static/css/ringout.css
cp server/checkout/default_templates.json src/shared/api/generated/defaultTemplates.json
node dev/scripts/bundleMigrations.js
