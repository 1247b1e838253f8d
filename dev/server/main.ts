import {exitWith, startSeededServer} from './startSeededServer';

startSeededServer().catch(exitWith);
