import { Router } from 'express';

export const prescriptionRoutes = () => Router();
