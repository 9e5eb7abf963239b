import {initializeApp} from 'firebase-admin/app';
import {createServer} from '../../functions/src/core/server';
import {createFunctions} from '../../functions/src/createFunctions';
import {localServerPorts} from './localServerPorts';

module.exports = createFunctions(createServer(initializeApp(), localServerPorts));
