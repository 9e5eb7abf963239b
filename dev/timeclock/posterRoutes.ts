import {Router} from 'express';

export const posterRoutes = (): Router => Router();
