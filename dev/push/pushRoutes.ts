import {Router} from 'express';

export const pushRoutes = (): Router => Router();
