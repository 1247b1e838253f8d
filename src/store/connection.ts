import {create} from 'zustand';

export const useConnection = create(() => ({online: true}));

export const useOnline = (): boolean => useConnection(({online}) => online);
