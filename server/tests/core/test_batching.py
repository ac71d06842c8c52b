import asyncio

from dropline.core.batching import Batcher


async def submit_all(batcher, items, *, failing_item=None, get_key=lambda item: "key"):
    """Submit `items` at once, and return their results and the batches that were processed."""
    batches = []

    async def double_items(batch):
        batches.append(list(batch))
        await asyncio.sleep(0)
        if failing_item in batch:
            raise ValueError(f"batch holds {failing_item}")
        return [item * 2 for item in batch]

    submissions = (batcher.submit_item(get_key(item), item, double_items) for item in items)
    return await asyncio.gather(*submissions, return_exceptions=True), batches


async def test_each_item_receives_its_own_result():
    results, _ = await submit_all(Batcher(), [1, 2, 3])

    assert results == [2, 4, 6]


async def test_no_item_joins_a_batch_that_has_started():
    _, batches = await submit_all(Batcher(), [1, 2, 3])

    assert batches == [[1], [2, 3]]


async def test_batch_stays_within_its_maximum_size():
    _, batches = await submit_all(Batcher(max_batch_size=2), [1, 2, 3, 4])

    assert batches == [[1], [2, 3], [4]]


async def test_items_of_different_keys_share_no_batch():
    _, batches = await submit_all(Batcher(), [1, 2, 3, 4], get_key=lambda item: item % 2)

    assert sorted(batches) == [[1], [2], [3], [4]]


async def test_error_reaches_only_the_items_of_its_batch():
    results, _ = await submit_all(Batcher(max_batch_size=2), [1, 2, 3, 4], failing_item=3)

    assert [isinstance(result, ValueError) for result in results] == [False, True, True, False]
