#!/bin/sh
# Installs or upgrades the service on Debian 13. It keeps settings that exist.
set -eu
cd "$(dirname "$0")/.."

fail() {
  echo "$1" >&2
  exit 1
}

name=${1:-}
[ "$(id -u)" = 0 ] || fail "Run this as root."
[ -f /etc/wishlist.env ] || printf '%s\n' "$name" | grep -Eqx '[[:alnum:]-]+(\.[[:alnum:]-]+)+' ||
  fail "Give the name that people will open, as in: deploy/install.sh gifts.example.org"

apt-get update
apt-get install --yes --no-install-recommends ca-certificates caddy
command -v npm >/dev/null || apt-get install --yes --no-install-recommends nodejs npm
dpkg --compare-versions "$(node --print process.versions.node)" ge 20.19 ||
  fail "This needs Node.js 20.19 or newer, as Debian 13 has."

package=$(mktemp --directory)
trap 'rm -r "$package"' EXIT
npm pack --pack-destination "$package"
# The new release will migrate the data, so the old one saves it first.
if systemctl --quiet is-active wishlist; then systemctl start wishlist-backup; fi
npm install --global "$package"/*.tgz

id wishlist >/dev/null 2>&1 ||
  useradd --system --user-group --home-dir /var/lib/wishlist --shell /usr/sbin/nologin wishlist
install --directory --owner wishlist --group wishlist --mode 700 /var/lib/wishlist /var/backups/wishlist
install deploy/wishlist deploy/wishlist-backup /usr/local/bin
install --mode 644 deploy/*.service deploy/*.timer /etc/systemd/system

if [ ! -f /etc/wishlist.env ]; then
  printf '%s {\n\treverse_proxy 127.0.0.1:8080\n}\n' "$name" >/etc/caddy/wishlist.caddy
  grep -qx 'import wishlist.caddy' /etc/caddy/Caddyfile ||
    printf '\nimport wishlist.caddy\n' >>/etc/caddy/Caddyfile
  (umask 077 && sed "s|https://gifts.example.org|https://$name|" deploy/wishlist.env >/etc/wishlist.env)
fi

systemctl daemon-reload
systemctl enable caddy wishlist wishlist-backup.timer
systemctl restart wishlist wishlist-backup.timer
systemctl reload-or-restart caddy
echo "Installed. The settings are in /etc/wishlist.env."
