import pytest

from paceful_api.limits.address import get_client_network
from tests.support import post_plan

PROXY_SETTINGS = {"trusted_proxies": "10.0.0.0/8, 192.0.2.1", "plans_per_address_per_hour": 1}


def get_statuses(client, forwarded_values):
    return [
        post_plan(client, headers={"X-Forwarded-For": value}).status_code
        for value in forwarded_values
    ]


@pytest.mark.parametrize(
    ("address", "expected_network"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2::1", "2001:db8:1:2::/64"),
        ("2001:DB8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
        ("fe80::1%eth0", "fe80::/64"),
        ("not-an-address", "unknown"),
        (None, "unknown"),
    ],
)
def test_client_network(address, expected_network):
    assert get_client_network(address) == expected_network


def test_forwarded_header_is_ignored_by_default(start_app):
    client = start_app(address="127.0.0.1", plans_per_address_per_hour=1)
    assert get_statuses(client, ["198.51.100.1", "198.51.100.2"]) == [200, 429]


def test_forwarded_header_from_an_untrusted_peer_is_ignored(start_app):
    client = start_app(address="203.0.113.7", **PROXY_SETTINGS)
    assert get_statuses(client, ["198.51.100.1", "198.51.100.2"]) == [200, 429]


def test_clients_behind_a_trusted_proxy_have_separate_limits(start_app):
    client = start_app(address="10.1.2.3", **PROXY_SETTINGS)
    assert get_statuses(client, ["198.51.100.1", "198.51.100.2"]) == [200, 200]


@pytest.mark.parametrize(
    "second_value",
    ["203.0.113.99, 198.51.100.1", "198.51.100.1, 192.0.2.1", "198.51.100.1:4711"],
    ids=["forged prefix", "second proxy", "port"],
)
def test_client_is_the_last_untrusted_forwarded_address(start_app, second_value):
    client = start_app(address="10.1.2.3", **PROXY_SETTINGS)
    assert get_statuses(client, ["198.51.100.1", second_value]) == [200, 429]
