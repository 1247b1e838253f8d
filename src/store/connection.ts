import {create} from 'zustand';

interface Connection {
  online: boolean;
  inBackground: boolean;
  /** A message, a point or a read receipt is on its way. */
  sending: boolean;
}

export const useConnection = create<Connection>(() => ({
  online: true,
  inBackground: false,
  sending: false,
}));

export const useOnline = (): boolean => useConnection(({online}) => online);

/** An idle app closes its socket, whose pings would keep the radio awake. */
export const isIdle = ({inBackground, sending}: Connection): boolean =>
  inBackground && !sending;
