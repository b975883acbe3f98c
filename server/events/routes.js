import { Router } from 'express';

export const eventRoutes = () => Router();
