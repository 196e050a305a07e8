import socket

from bacpypes3.local.networkport import NetworkPortObject


def create_loopback_port() -> NetworkPortObject:
    """Return a BACnet/IP port on a free loopback UDP port. Its /32 mask gives it no broadcast address."""
    with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as probe:
        probe.bind(("127.0.0.1", 0))
        udp_port = probe.getsockname()[1]
    return NetworkPortObject(
        f"127.0.0.1/32:{udp_port}", objectIdentifier=("network-port", 1), objectName="IP port"
    )
