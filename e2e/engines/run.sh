#!/bin/sh
# The hold, the freeze and the unlock in WebKit and Firefox. Name one engine to run only that.
set -e
cd "$(dirname "$0")/../.."
node e2e/engines/install.mjs
PATH="$PATH:$PWD/node_modules/.cache/geckodriver/bin" \
  exec xvfb-run -a -s '-screen 0 1280x1200x24' node --import tsx e2e/engines/main.ts "$@"
