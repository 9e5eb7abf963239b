import type {ServerArea} from '../core/area';
import {assignDriverHandler} from './assignDriver';
import {assignSpareVansHandler, assignVanHandler} from './assignVan';
import {callOutHandler, replaceDriverHandler, undoCallOutHandler} from './callOuts';
import {addRouteHandler, editRouteHandler, removeRouteHandler} from './routeEdits';
import {markRouteSeen} from './routeSeen';

export const dispatchArea: ServerArea = {
  handlers: [
    addRouteHandler,
    editRouteHandler,
    removeRouteHandler,
    assignDriverHandler,
    assignVanHandler,
    assignSpareVansHandler,
    callOutHandler,
    undoCallOutHandler,
    replaceDriverHandler,
  ],
  reactions: [markRouteSeen],
};
