import {Router} from 'express';

export const weatherRoutes = (): Router => Router();
