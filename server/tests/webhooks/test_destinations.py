"""Every request here is aimed at the test's own receiver on loopback."""

from ipaddress import ip_address

import pytest

from dev.webhook_receiver import Answer
from dropline.core.destinations import DestinationPolicy, ForbiddenDestinationError
from dropline.webhooks.models import WebhookFailure
from dropline.webhooks.transport import MAX_EXCERPT_BYTES, WebhookTransport
from tests.support.webhooks import create_fake_resolver

RESOLVER = create_fake_resolver({"pos.test": ["127.0.0.1"]})
PRODUCTION_POLICY = DestinationPolicy(resolve_host=RESOLVER)
DEV_POLICY = DestinationPolicy(allows_loopback=True, resolve_host=RESOLVER)


@pytest.fixture
def send_request(receiver_server):
    async def send(origin="http://127.0.0.1", policy=DEV_POLICY, query="", **options):
        url = f"{origin}:{receiver_server.port}/hooks/pos{query}"
        transport = WebhookTransport(policy, **options)
        result = await transport.send_request(url, b"{}", {})
        await transport.close()
        return result

    return send


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.0.0.1",
        "100.64.0.1",
        "169.254.0.1",
        "172.16.0.1",
        "192.0.0.100",
        "192.168.0.1",
        "224.0.0.1",
        "::ffff:10.0.0.1",
        "64:ff9b::a00:1",
        "2002:a00:1::",
        "fd00::1",
        "fe80::1",
    ],
)
@pytest.mark.parametrize("policy", [PRODUCTION_POLICY, DEV_POLICY])
def test_policy_classifies_an_address_as_not_public(policy, address):
    with pytest.raises(ForbiddenDestinationError):
        policy.check_address(ip_address(address))


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f:cb07::1"])
def test_policy_classifies_an_address_as_public(address):
    assert PRODUCTION_POLICY.check_address(ip_address(address)) is None


@pytest.mark.parametrize("origin", ["https://pos.test", "https://127.0.0.1"])
async def test_loopback_is_refused_in_production(send_request, origin):
    result = await send_request(origin, PRODUCTION_POLICY)

    assert result.failure == WebhookFailure.FORBIDDEN_DESTINATION


async def test_allowed_host_is_connected_to_at_its_resolved_address(send_request):
    result = await send_request("https://pos.test")

    # The receiver speaks plain HTTP, so only a request that reaches it fails in the handshake.
    assert result.failure == WebhookFailure.TLS


async def test_unknown_host_fails_as_dns(send_request):
    assert (await send_request("https://unknown.test")).failure == WebhookFailure.DNS


async def test_query_arrives_as_it_was_entered(send_request, receiver):
    await send_request(query="?scope=%2Frun&signature=a%3Ab")

    assert receiver.hooks["pos"].requests[0].path == "/hooks/pos?scope=%2Frun&signature=a%3Ab"


async def test_redirect_fails_and_is_not_followed(send_request, receiver):
    receiver.hooks["pos"].answer = Answer(status_code=307, headers={"Location": "/hooks/moved"})

    result = await send_request()

    assert (result.status_code, result.failure) == (307, WebhookFailure.HTTP_STATUS)
    assert not receiver.hooks["moved"].requests


async def test_slow_answer_fails_as_timeout(send_request, receiver):
    receiver.hooks["pos"].answer = Answer(delay_seconds=3600)

    result = await send_request(timeout_seconds=0.05)

    assert (result.status_code, result.failure) == (None, WebhookFailure.TIMEOUT)


async def test_long_response_is_cut_to_an_excerpt(send_request, receiver):
    receiver.hooks["pos"].answer = Answer(text="x" * 1_000_000)

    assert (await send_request()).response_excerpt == "x" * MAX_EXCERPT_BYTES


async def test_excerpt_has_no_nul_character(send_request, receiver):
    receiver.hooks["pos"].answer = Answer(text="o\x00k")

    assert (await send_request()).response_excerpt == "ok"
