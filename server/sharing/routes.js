import { Router } from 'express';

export const sharingRoutes = () => Router();
