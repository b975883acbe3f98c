import { Router } from 'express';

export const thirdPartyIdRoutes = () => Router();
