import { Router } from 'express';

export function createAiRouter() {
  return Router();
}
