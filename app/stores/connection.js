import { create } from 'zustand';

/** `online`: the device has a network. `unreachable`: the last request got no answer. */
export const useConnection = create(() => ({ online: true, unreachable: false }));

export const isConnected = ({ online, unreachable }) => online && !unreachable;
