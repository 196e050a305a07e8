export interface Endpoint {
  /** An IPv4 address in dotted notation. */
  host: string;
  port: number;
}

export interface UdpSocket {
  send(datagram: Uint8Array, destination: Endpoint): Promise<void>;
  close(): Promise<void>;
}

export type DatagramListener = (datagram: Uint8Array, source: Endpoint) => void;

export interface Udp {
  /** Asks for the system's local network permission, where it has one. Returns false if denied. */
  requestAccess(): Promise<boolean>;
  /** Opens the system settings, where denied access is turned on. */
  openSettings(): Promise<void>;
  /** Binds `port` with broadcast enabled. */
  openSocket(port: number, onDatagram: DatagramListener): Promise<UdpSocket>;
}
