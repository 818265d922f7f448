import asyncio
from uuid import uuid4

import pytest
from redis import Redis

from denlight.common.realtime import send_to_group
from denlight.common.subscriptions import MAX_QUEUED_MESSAGES, Subscription

MESSAGE = {"type": "send.frame", "frame": "Hello"}


@pytest.fixture
def group():
    return str(uuid4())


async def create_subscription(*groups):
    subscription = Subscription()
    await subscription.set_groups(set(groups))
    return subscription


async def wait_until_routed():
    """The router reads in order, so a new message arrives after every earlier one."""
    group = str(uuid4())
    subscription = await create_subscription(group)
    await send_to_group(group, MESSAGE)
    await asyncio.wait_for(subscription.receive_message(), 5)


async def list_messages(subscription):
    await wait_until_routed()
    subscription.end_messages()
    messages = []
    while message := await subscription.receive_message():
        messages.append(message)
    return messages


async def test_closing_one_subscription_keeps_the_others_of_its_group(group):
    subscription = await create_subscription(group)
    (await create_subscription(group)).close()

    await send_to_group(group, MESSAGE)

    assert await list_messages(subscription) == [MESSAGE]


async def test_subscription_receives_nothing_from_a_group_that_it_left(group):
    await create_subscription(group)
    subscription = await create_subscription(group)
    await subscription.set_groups(set())

    await send_to_group(group, MESSAGE)

    assert await list_messages(subscription) == []


async def test_process_leaves_a_group_without_subscriptions(group, settings):
    group_key = f"{settings.REDIS_KEY_PREFIX}:socket:group:{group}"
    (await create_subscription(group)).close()

    with Redis.from_url(settings.REDIS_URL) as client:
        assert client.exists(group_key)
        await send_to_group(group, MESSAGE)
        await wait_until_routed()
        assert not client.exists(group_key)


async def test_process_rejoins_a_group_that_it_left(group):
    (await create_subscription(group)).close()
    await send_to_group(group, MESSAGE)
    await wait_until_routed()
    subscription = await create_subscription(group)

    await send_to_group(group, MESSAGE)

    assert await list_messages(subscription) == [MESSAGE]


async def test_overflow_ends_the_messages():
    subscription = await create_subscription()

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        subscription.queue_message(MESSAGE)

    async with asyncio.timeout(5):
        messages = [await subscription.receive_message() for _ in range(MAX_QUEUED_MESSAGES + 1)]
    assert messages == [*[MESSAGE] * MAX_QUEUED_MESSAGES, None]
