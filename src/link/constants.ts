export const PROTOCOL_VERSION = 3;

export const DEFAULT_PORT = 9000;
export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
export const WEBSOCKET_PORT_OFFSET = 1;
export const ANNOUNCEMENT_PORT = 9002;

/** How long Auto waits for a WebSocket reply before it also tries UDP. */
export const HELLO_TIMEOUT_MS = 1500;
/** How long `hello` can stay unanswered before the attempt ends and a new connection is `lost`. */
export const CONNECT_TIMEOUT_MS = 3000;
/** How long the link is `reconnecting` before it is `lost`. It covers each backoff delay once. */
export const RECONNECT_TIMEOUT_MS = 10_000;
export const COMMAND_TIMEOUT_MS = 3000;

export const MIN_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 4000;
export const HELLO_INTERVAL_MS = 1000;
export const PING_INTERVAL_MS = 1000;
export const UDP_RESEND_INTERVAL_MS = 250;
export const STATISTICS_INTERVAL_MS = 1000;

export const MISSED_PONGS_FOR_DIAGNOSTIC = 3;
export const MISSED_PONGS_FOR_DISCONNECT = { udp: 3, ws: 8 } as const;

export const MAX_INCOMING_MESSAGE_LENGTH = 2 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 8;
export const MAX_NAME_CODE_POINTS = 100;
