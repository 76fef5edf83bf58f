import { Router } from 'express';

export function createEntitlementRouter() {
  return Router();
}
