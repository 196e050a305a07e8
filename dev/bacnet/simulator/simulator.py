"""A BACpypes3 controller on a free loopback port. startSimulator.ts starts and controls it.

It reads its JSON configuration from stdin and prints {"port"}. It then answers each further JSON line with
one JSON line, and exits when stdin closes.
"""

import asyncio
import json
import sys
from typing import Any

from bacpypes3.apdu import APDU, ConfirmedRequestPDU, WritePropertyRequest
from bacpypes3.app import Application
from bacpypes3.basetypes import IPMode, PriorityValue
from bacpypes3.local import analog, binary, multistate
from bacpypes3.local.device import DeviceObject
from bacpypes3.local.networkport import NetworkPortObject
from bacpypes3.primitivedata import Null
from bacpypes3.vlan import VirtualNetwork
from loopback import create_loopback_port

ROUTER_INSTANCE = 4000
IP_NETWORK_NUMBER = 1
TRUNK_NETWORK_NUMBER = 2001
TRUNK_NAME = "trunk"

OBJECT_CLASSES = {
    "AI": analog.AnalogInputObject,
    "AO": analog.AnalogOutputObject,
    "AV": analog.AnalogValueObjectCmd,
    "BI": binary.BinaryInputObject,
    "BO": binary.BinaryOutputObject,
    "BV": binary.BinaryValueObjectCmd,
    "MSI": multistate.MultiStateInputObject,
    "MSO": multistate.MultiStateOutputObject,
    "MSV": multistate.MultiStateValueObject,
}
NON_COMMANDABLE_CLASSES = {"AV": analog.AnalogValueObject, "BV": binary.BinaryValueObject}


class SimulatedController(Application):
    reply_delay_seconds = 0.0

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.request_count = 0
        self.objects_by_key: dict[str, Any] = {}
        self.writes: list[dict[str, Any]] = []

    async def indication(self, apdu: APDU) -> None:
        if isinstance(apdu, ConfirmedRequestPDU):
            self.request_count += 1
            await asyncio.sleep(self.reply_delay_seconds)
        await super().indication(apdu)

    async def do_WritePropertyRequest(self, apdu: WritePropertyRequest) -> None:  # noqa: N802
        await super().do_WritePropertyRequest(apdu)
        written_object = self.get_object_id(apdu.objectIdentifier)
        key = next(key for key, candidate in self.objects_by_key.items() if candidate is written_object)
        value = apdu.propertyValue.cast_out(written_object.get_property_type("presentValue"), null=True)
        number = None if isinstance(value, Null) else float(value)
        self.writes.append({"object": key, "value": number, "priority": apdu.priority})

    def run_control_request(self, request: dict[str, Any]) -> dict[str, Any]:
        """Apply the staged changes in `request`, if any, and return the controller's state."""
        state = {"requestCount": self.request_count, "writes": self.writes}
        if "object" not in request:
            return state
        staged_object = self.objects_by_key[request["object"]]
        if "priority" in request:
            staged_object.priorityArray[request["priority"] - 1] = create_slot(
                staged_object, request["value"]
            )
        elif "value" in request:
            staged_object.presentValue = request["value"]
        if "isFaulted" in request:
            staged_object.reliability = "open-loop" if request["isFaulted"] else "no-fault-detected"
        if "isOutOfService" in request:
            staged_object.outOfService = request["isOutOfService"]
        return {**state, "presentValue": float(staged_object.presentValue)}


def create_slot(commandable_object: Any, value: float | None) -> PriorityValue:
    if value is None:
        return PriorityValue(null=())
    return PriorityValue(commandable_object.get_property_type("presentValue")(value))


def create_object(options: dict[str, Any]) -> Any:
    object_type = options["objectType"]
    object_class = (OBJECT_CLASSES if options.get("isCommandable", True) else NON_COMMANDABLE_CLASSES)[
        object_type
    ]
    properties = {"presentValue": options["value"]}
    state_texts = options.get("stateTexts")
    if object_type.startswith("A"):
        properties |= {"presentValue": float(options["value"]), "units": options["unitCode"]}
    elif object_type.startswith("M"):
        properties |= {"stateText": state_texts, "numberOfStates": len(state_texts or [])}
    elif state_texts:
        properties |= {"inactiveText": state_texts[0], "activeText": state_texts[1]}
    return object_class(
        objectIdentifier=(object_class.objectType, options["objectInstance"]),
        objectName=options["name"],
        eventState="normal",
        outOfService=False,
        **properties,
    )


def create_trunk_port(mac: str) -> NetworkPortObject:
    return NetworkPortObject(
        objectIdentifier=("network-port", 2),
        objectName="Trunk port",
        networkType="virtual",
        protocolLevel="bacnet-application",
        networkInterfaceName=TRUNK_NAME,
        networkNumber=TRUNK_NETWORK_NUMBER,
        networkNumberQuality="configured",
        macAddress=bytes.fromhex(mac),
    )


async def run_simulator(configuration: dict[str, Any]) -> None:
    ip_port = create_loopback_port()
    if configuration.get("isBbmd"):
        ip_port.bacnetIPMode = IPMode.bbmd
        ip_port.bbmdAcceptFDRegistrations = True
        ip_port.bbmdBroadcastDistributionTable = []
    applications = []
    controller_port = ip_port
    if configuration.get("isRouted"):
        VirtualNetwork(TRUNK_NAME)
        ip_port.networkNumber = IP_NETWORK_NUMBER
        ip_port.networkNumberQuality = "configured"
        router = DeviceObject(objectIdentifier=("device", ROUTER_INSTANCE), objectName="Router")
        applications.append(Application.from_object_list([router, ip_port, create_trunk_port("01")]))
        controller_port = create_trunk_port("0c")

    device = DeviceObject(
        objectIdentifier=("device", configuration["instance"]),
        objectName=configuration["name"],
        maxApduLengthAccepted=configuration.get("maxApduLength", 1476),
        segmentationSupported="segmented-both"
        if configuration.get("canSegment", True)
        else "no-segmentation",
        maxSegmentsAccepted=64,
    )
    objects_by_key = {
        f"{options['objectType']}:{options['objectInstance']}": create_object(options)
        for options in configuration["objects"]
    }
    controller = SimulatedController.from_object_list([device, controller_port, *objects_by_key.values()])
    controller.objects_by_key = objects_by_key
    controller.reply_delay_seconds = configuration.get("replyDelayMs", 0) / 1000
    for application in [*applications, controller]:
        await application.ready()

    print(json.dumps({"port": ip_port.bacnetIPUDPPort}), flush=True)
    while line := await asyncio.to_thread(sys.stdin.readline):
        print(json.dumps(controller.run_control_request(json.loads(line))), flush=True)


if __name__ == "__main__":
    asyncio.run(run_simulator(json.loads(sys.stdin.readline())))
