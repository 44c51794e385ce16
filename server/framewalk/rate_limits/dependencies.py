from ipaddress import IPv6Address, ip_address, ip_network

from fastapi import Depends, Request, params

from framewalk.auth.dependencies import SignedInCaller
from framewalk.rate_limits.service import RateLimit, enforce_rate_limit
from framewalk.transaction import RequestTransaction

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def limit_by_address(limit: RateLimit) -> params.Depends:
    async def enforce_limit(request: Request, transaction: RequestTransaction) -> None:
        host = request.client.host if request.client else ""
        await enforce_rate_limit(transaction, limit, compute_client_network(host))

    dependency: params.Depends = Depends(enforce_limit)
    return dependency


def limit_by_caller(limit: RateLimit) -> params.Depends:
    async def enforce_limit(caller: SignedInCaller, transaction: RequestTransaction) -> None:
        await enforce_rate_limit(transaction, limit, str(caller.id))

    dependency: params.Depends = Depends(enforce_limit)
    return dependency


def compute_client_network(host: str) -> str:
    """An IPv6 subscriber can choose any address of a /64, so all of them count as one client."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
