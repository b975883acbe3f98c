import { Router } from 'express';

export const dispensingRoutes = () => Router();
