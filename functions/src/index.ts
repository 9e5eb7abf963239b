import {initializeApp} from 'firebase-admin/app';
import {serverPorts} from '../../deployment/server';
import {createServer} from './core/server';
import {createFunctions} from './createFunctions';

module.exports = createFunctions(createServer(initializeApp(), serverPorts));
