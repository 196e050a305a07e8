"""Reads a device with BACpypes3's BatchRead, as a baseline. Arguments: UDP port, device instance."""

import asyncio
import json
import sys
import time
from typing import Any

from bacpypes3.apdu import AbortPDU
from bacpypes3.app import Application
from bacpypes3.lib.batchread import BatchRead, DeviceAddressObjectPropertyReference
from bacpypes3.local.device import DeviceObject
from bacpypes3.pdu import Address
from loopback import create_loopback_port

POINT_TYPE_PREFIXES = ("analog", "binary", "multi-state")


async def read_object_list(application: Application, address: Address, instance: int) -> list[Any]:
    device_id = f"device,{instance}"
    try:
        return list(await application.read_property(address, device_id, "object-list"))
    except AbortPDU:
        length = await application.read_property(address, device_id, "object-list", array_index=0)
    references = [
        DeviceAddressObjectPropertyReference(index, address, device_id, f"object-list[{index}]")
        for index in range(1, length + 1)
    ]
    return list((await read_references(application, references)).values())


async def read_references(
    application: Application, references: list[DeviceAddressObjectPropertyReference]
) -> dict[Any, Any]:
    values: dict[Any, Any] = {}
    await BatchRead(references).run(application, callback=values.__setitem__)
    return values


def list_properties(object_type: str) -> list[str]:
    properties = ["object-name", "present-value", "status-flags"]
    return [*properties, "units"] if object_type.startswith("analog") else properties


async def measure_read(port: int, instance: int) -> None:
    device = DeviceObject(
        objectIdentifier=("device", 4001),
        objectName="Baseline",
        maxApduLengthAccepted=1476,
        maxSegmentsAccepted=64,
    )
    application = Application.from_object_list([device, create_loopback_port()])
    await application.ready()
    address = Address(f"127.0.0.1:{port}")
    await application.who_is(instance, instance, address)

    start_time = time.perf_counter()
    references = [
        DeviceAddressObjectPropertyReference((object_id, name), address, object_id, name)
        for object_id in await read_object_list(application, address, instance)
        if str(object_id[0]).startswith(POINT_TYPE_PREFIXES)
        for name in list_properties(str(object_id[0]))
    ]
    values = await read_references(application, references)
    duration_ms = (time.perf_counter() - start_time) * 1000
    name_count = sum(name == "object-name" and isinstance(value, str) for (_, name), value in values.items())
    print(json.dumps({"durationMs": duration_ms, "pointCount": name_count}))


if __name__ == "__main__":
    asyncio.run(measure_read(int(sys.argv[1]), int(sys.argv[2])))
