from asgiref.sync import async_to_sync


@async_to_sync
async def read_streamed_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])
