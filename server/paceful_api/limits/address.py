"""Maps a client address to the subject of its rate limit."""

from ipaddress import IPv4Address, IPv6Network, ip_address

# One subscriber controls at least a /64 and can send from any address in it.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_NETWORK = "unknown"


def get_client_network(client_address: str | None) -> str:
    """Return the IPv4 address or IPv6 prefix. All values that are not addresses share one name."""
    try:
        address = ip_address(client_address or "")
    except ValueError:
        return UNKNOWN_NETWORK
    if isinstance(address, IPv4Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
