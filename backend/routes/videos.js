import { Router } from 'express';

export function createVideoRouter() {
  return Router();
}
